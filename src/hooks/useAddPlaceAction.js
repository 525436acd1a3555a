import { useTranslation } from 'react-i18next';

import { formatDateWithWeekday } from '../utils/formatDates';
import { useOpenEditor } from './useOpenEditor';

/** Returns the `icon`, `label` and `onPress` of a button that adds a place on `date`. */
export function useAddPlaceAction(date) {
  const { t, i18n } = useTranslation();
  const openEditor = useOpenEditor();

  return {
    icon: 'add',
    label: t('booklet.addPlaceOn', { date: formatDateWithWeekday(date, i18n.language) }),
    onPress: () => openEditor({ collection: 'places', initialValues: { date } }),
  };
}
