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
import { SelectBox } from './SelectBox';

const DEFAULT_TIME = '12:00';

function formatDate(date, today, language) {
  const isCurrentYear = splitDate(date).year === splitDate(today).year;
  return isCurrentYear ? formatDateWithWeekday(date, language) : formatDateWithYear(date, language);
}

/**
 * Picks a `YYYY-MM-DD` date or an `HH:mm` time, as `mode` says. While `value` is null, the picker
 * opens at `suggestedValue`. With `isClearable`, the user can set `value` back to null.
 */
export function DateTimeBox({
  mode = 'date',
  label,
  value,
  suggestedValue,
  isClearable = false,
  hasError,
  onChange,
}) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const closePicker = () => setIsOpen(false);

  function confirmValue(nextValue) {
    closePicker();
    onChange(nextValue);
  }

  return (
    <>
      <SelectBox
        label={label}
        valueText={value && isDate ? formatDate(value, today, i18n.language) : value}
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
        <Button
          isCompact
          variant="plain"
          icon="close"
          label={t('common.clearField', { label })}
          onPress={() => onChange(null)}
        />
      )}
      {isOpen && (
        <DateTimePicker
          mode={mode}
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
