/** Formats `hours`, which is `24 hours` or like `Mon-Fri 09:00-12:00, 13:30-16:30`, in `ja` or `en`. */
export function formatOpeningHours(hours, language) {
  if (language !== 'ja') return hours.replaceAll('-', '–');
  return hours
    .replace('24 hours', '24時間')
    .replace('Mon-Fri', '月-金')
    .replaceAll('-', '〜')
    .replaceAll(', ', '、');
}
