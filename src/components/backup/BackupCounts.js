import { useTranslation } from 'react-i18next';

import { ValueTile, ValueTileRow } from '../tools/ValueTile';

/** `counts` maps each list of a backup to the number of its records. */
export function BackupCounts({ counts }) {
  const { t } = useTranslation();

  return (
    <ValueTileRow>
      {Object.entries(counts).map(([listName, count]) => (
        <ValueTile key={listName} label={t(`backup.fields.${listName}`)} value={count} />
      ))}
    </ValueTileRow>
  );
}
