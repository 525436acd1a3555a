import { useTranslation } from 'react-i18next';

import { useAddPlaceAction } from '../../hooks/useAddPlaceAction';
import { colors } from '../../styles/tokens';
import { describeEntry } from './describeEntry';
import { GapRow } from './GapRow';

export function EmptyDayRow({ entry }) {
  const { t, i18n } = useTranslation();
  const addPlaceAction = useAddPlaceAction(entry.date);

  return (
    <GapRow
      title={describeEntry(entry, i18n).title}
      color={colors.placeholder}
      icon="calendar-outline"
      action={{ ...addPlaceAction, text: t('booklet.add') }}
    />
  );
}
