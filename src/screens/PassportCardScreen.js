import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardView } from '../components/cards/CardView';
import { ShowModeControl } from '../components/cards/ShowModeControl';
import { PassportShowFrame } from '../components/passport/PassportShowFrame';
import { buildPassportCard } from '../domain/passport/buildPassportCard';
import { usePassport } from '../hooks/useStores';
import { useShowModeLayout } from '../hooks/useShowModeLayout';

export function PassportCardScreen({ navigation }) {
  const { t } = useTranslation();
  const { fields, imageUri } = usePassport();
  const { isLandscape, areControlsIconOnly } = useShowModeLayout();
  const [isTurned, setIsTurned] = useState(false);

  return (
    <PassportShowFrame
      isLandscape={isLandscape}
      displayControls={
        <>
          {Boolean(imageUri) && (
            <ShowModeControl
              icon="image"
              label={t('passport.image.heading')}
              isIconOnly={areControlsIconOnly}
              onPress={() => navigation.navigate('PassportImage')}
            />
          )}
          <ShowModeControl
            icon="sync"
            label={t('showMode.turn')}
            isIconOnly={areControlsIconOnly}
            isOn={isTurned}
            onPress={() => setIsTurned(!isTurned)}
          />
        </>
      }
    >
      <CardView card={buildPassportCard(fields)} isTurned={isTurned} />
    </PassportShowFrame>
  );
}
