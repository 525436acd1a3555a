import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTripTitle } from '../../domain/trips/getTripTitle';
import { formatDateRange } from '../../utils/formatDates';
import { Flag } from '../common/Flag';
import { ImportItemPanel } from './ImportItemPanel';
import { VersionChoice } from './VersionChoice';

function getTripRowProps(trip, { t, language }) {
  const dates = formatDateRange(trip.startDate, trip.endDate, language);
  return {
    leading: <Flag countryCode={trip.destinationCode} size={40} />,
    title: getTripTitle(trip, language),
    subtitle: `${dates}\n${t(`importPreview.statuses.${trip.status}`)}`,
  };
}

function getRateRowProps(rate, { t }) {
  return {
    icon: 'swap-horizontal',
    title: t('importPreview.rate', rate),
    subtitle: t('backup.fields.jpyPerUnit'),
  };
}

function getEffect({ outcome }, isImported) {
  if (outcome !== 'different') return outcome;
  return isImported ? 'replaced' : 'kept';
}

/** One trip or rate of an import plan, drawn as it will be after the import. */
export const ImportItem = memo(function ImportItem({ item, isImported, onChoose }) {
  const { i18n } = useTranslation();
  const record = isImported ? item.fileRecord : item.storedRecord;
  const rowProps =
    item.type === 'trip' ? getTripRowProps(record, i18n) : getRateRowProps(record, i18n);

  return (
    <ImportItemPanel effect={getEffect(item, isImported)} {...rowProps}>
      {item.outcome === 'different' && (
        <VersionChoice
          label={rowProps.title}
          item={item}
          isFileSelected={isImported}
          onChange={(isFileSelected) => onChoose(item.key, isFileSelected)}
        />
      )}
    </ImportItemPanel>
  );
});
