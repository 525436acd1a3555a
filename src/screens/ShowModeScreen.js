import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergyReplies } from '../components/cards/AllergyReplies';
import { CardView } from '../components/cards/CardView';
import { ReactionHelpControl } from '../components/cards/ReactionHelpControl';
import { ShowModeControl } from '../components/cards/ShowModeControl';
import { ShowModeFrame } from '../components/cards/ShowModeFrame';
import { ShowModeNavigation } from '../components/cards/ShowModeNavigation';
import { PhraseCardView } from '../components/phrases/PhraseCardView';
import { ReadAloudControl } from '../components/speech/ReadAloudControl';
import { buildCard } from '../domain/cards/buildCard';
import { useShowModeLayout } from '../hooks/useShowModeLayout';
import { useActiveTrip } from '../hooks/useStores';

export function ShowModeScreen({ navigation, route }) {
  const { cardRef, languageCode } = route.params;
  const { t } = useTranslation();
  const trip = useActiveTrip();
  const isFocused = useIsFocused();
  const { isLandscape, areControlsIconOnly } = useShowModeLayout();
  const [isGlossVisible, setIsGlossVisible] = useState(false);
  const [isTurned, setIsTurned] = useState(false);
  const card = useMemo(() => buildCard(trip, cardRef, languageCode), [trip, cardRef, languageCode]);

  // The card's row can be deleted in an editor that was opened from the card.
  useEffect(() => {
    if (!card && isFocused) navigation.goBack();
  }, [card, isFocused, navigation]);

  if (!card) return null;

  // A severe card has a fourth control, and only one label fits beside three icons.
  const isIconOnly = areControlsIconOnly || card.isSevere;
  const viewProps = { card, isGlossVisible, isTurned };
  return (
    <ShowModeFrame
      isLandscape={isLandscape}
      navigationControls={
        <ShowModeNavigation
          card={card}
          isLandscape={isLandscape}
          onSelectLanguage={(code) => navigation.setParams({ languageCode: code })}
        />
      }
      displayControls={
        <>
          <ReadAloudControl card={card} isIconOnly={isIconOnly} />
          <ShowModeControl
            icon="language"
            label={t('showMode.gloss')}
            isIconOnly={isIconOnly}
            isOn={isGlossVisible}
            onPress={() => setIsGlossVisible(!isGlossVisible)}
          />
          <ShowModeControl
            icon="sync"
            label={t('showMode.turn')}
            isIconOnly={isIconOnly}
            isOn={isTurned}
            onPress={() => setIsTurned(!isTurned)}
          />
          {card.isSevere && <ReactionHelpControl allergyCard={card} isIconOnly={isLandscape} />}
        </>
      }
    >
      {/* Another language means another reader, so the key returns the card to its top. */}
      {card.type === 'phrase' ? (
        <PhraseCardView key={card.languageCode} {...viewProps} />
      ) : (
        <CardView key={card.languageCode} {...viewProps} isCentered={card.type === 'destination'}>
          {card.type === 'allergy' && <AllergyReplies languageCode={card.languageCode} />}
        </CardView>
      )}
    </ShowModeFrame>
  );
}
