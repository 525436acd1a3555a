import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { countNights } from '../../domain/trips/durations';
import { listMissingRows } from '../../domain/trips/listMissingRows';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { colors } from '../../styles/tokens';
import { formatMonthDay } from '../../utils/formatDates';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { COLLECTION_ICONS } from '../trips/collectionIcons';

function describeMissingRow({ collection, initialValues }, { t, language }) {
  if (collection === 'flights') {
    return {
      title: t(`home.missingFlights.${initialValues.direction}.title`),
      subtitle: t(`home.missingFlights.${initialValues.direction}.hint`),
    };
  }
  return {
    title: t('stays.add'),
    subtitle: t('cards.nightsFrom', {
      date: formatMonthDay(initialValues.checkIn, language),
      count: countNights(initialValues),
    }),
  };
}

/** Links to the editors of the flights and the next stay that `trip` still lacks. */
export const MissingRows = memo(function MissingRows({ trip, today }) {
  const { t, i18n } = useTranslation();
  const openEditor = useOpenEditor();
  const missingRows = listMissingRows(trip, today);
  if (missingRows.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('home.missingRows')} />
      <ListGroup>
        {missingRows.map((row) => (
          <ListRow
            key={row.initialValues.direction ?? row.collection}
            {...COLLECTION_ICONS[row.collection]}
            {...describeMissingRow(row, i18n)}
            trailing={<Icon name="add-circle" size={28} color={colors.accent} />}
            onPress={() => openEditor(row)}
          />
        ))}
      </ListGroup>
    </>
  );
});
