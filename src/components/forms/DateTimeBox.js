import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../hooks/useStores';
import { colors } from '../../styles/tokens';
import { splitDate } from '../../utils/calendarDates';
import { formatDateWithWeekday, formatDateWithYear } from '../../utils/formatDates';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { ClearButton } from './ClearButton';
import { SelectBox } from './SelectBox';

const DEFAULT_TIME = '12:00';

/**
 * Picks a `YYYY-MM-DD` date or an `HH:mm` time, as `mode` says. While `value` is null, the picker
 * opens at `suggestedValue`. With `isClearable`, the user can set `value` back to null.
 * `isYearFirst` is for a date that is years away, such as a date of birth.
 */
export function DateTimeBox({
  mode = 'date',
  label,
  value,
  suggestedValue,
  isClearable = false,
  isYearFirst = false,
  hasError,
  onChange,
}) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const closePicker = () => setIsOpen(false);

  function formatDate(date) {
    const shouldShowYear = isYearFirst || splitDate(date).year !== splitDate(today).year;
    return shouldShowYear
      ? formatDateWithYear(date, i18n.language)
      : formatDateWithWeekday(date, i18n.language);
  }

  function confirmValue(nextValue) {
    closePicker();
    onChange(nextValue);
  }

  return (
    <>
      <SelectBox
        label={label}
        valueText={value && isDate ? formatDate(value) : value}
        placeholder={isDate ? t('common.date') : t('common.time')}
        leading={
          <Icon
            name={isDate ? 'calendar-outline' : 'time-outline'}
            size={18}
            color={hasError ? colors.danger : colors.accent}
          />
        }
        trailing={null}
        isOpen={isOpen}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isClearable && Boolean(value) && (
        <ClearButton label={label} onPress={() => onChange(null)} />
      )}
      {isOpen && (
        <DateTimePicker
          mode={mode}
          isYearFirst={isYearFirst}
          value={value ?? suggestedValue ?? (isDate ? today : DEFAULT_TIME)}
          language={i18n.language}
          accentColor={colors.accent}
          onConfirm={confirmValue}
          onDismiss={closePicker}
          renderSheet={(picker, confirmSelection) => (
            <Sheet
              title={label}
              footer={<Button label={t('common.done')} onPress={confirmSelection} />}
              onDismiss={closePicker}
            >
              {picker}
            </Sheet>
          )}
        />
      )}
    </>
  );
}
