import { useTranslation } from 'react-i18next';

import { ListRow } from '../common/ListRow';
import { ProgressRing } from './ProgressRing';

/** The progress ring and the count of open items. `openHint` is the subtitle while any is open. */
export function ChecklistSummary({ checklist, openHint, ...rowProps }) {
  const { t } = useTranslation();
  const count = checklist.openItems.length;

  return (
    <ListRow
      leading={<ProgressRing percentage={checklist.percentage} />}
      title={count > 0 ? t('checklist.openCount', { count }) : t('checklist.complete')}
      subtitle={count > 0 ? openHint : t('checklist.completeHint')}
      {...rowProps}
    />
  );
}
