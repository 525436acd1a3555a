import { Picker } from '@react-native-picker/picker';
import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useFormField } from '../../hooks/useFormField';
import { colors } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';
import { SelectedValue } from './SelectedValue';

// A Picker item's value must be a string, so this stands for null.
const NO_VALUE = '';

/** The iOS picker is an inline wheel, so a sheet holds it and confirms the shown value. */
function WheelPicker({ ref, label, value, valueText, onChange, children }) {
  const { t } = useTranslation();
  const [wheelValue, setWheelValue] = useState(null);
  const isOpen = wheelValue !== null;
  const openSheet = () => setWheelValue(value);
  const closeSheet = () => setWheelValue(null);
  useImperativeHandle(ref, () => ({ focus: openSheet }));

  function confirmValue() {
    closeSheet();
    onChange(wheelValue);
  }

  return (
    <>
      <SelectBox label={label} valueText={valueText} isOpen={isOpen} onPress={openSheet} />
      {isOpen && (
        <Sheet
          title={label}
          footer={<Button label={t('common.done')} onPress={confirmValue} />}
          onDismiss={closeSheet}
        >
          <Picker
            accessibilityLabel={label}
            selectedValue={wheelValue}
            itemStyle={styles.item}
            onValueChange={(nextValue) => setWheelValue(nextValue)}
          >
            {children}
          </Picker>
        </Sheet>
      )}
    </>
  );
}

/** The picker opens its own dialog. Its closed control cannot be themed, so it is transparent. */
function DialogPicker({ ref, label, value, valueText, onChange, children }) {
  return (
    <View>
      <View aria-hidden>
        <SelectedValue valueText={valueText} />
      </View>
      <Picker
        ref={ref}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        style={[StyleSheet.absoluteFill, styles.item, styles.transparent]}
        onValueChange={onChange}
      >
        {children}
      </Picker>
    </View>
  );
}

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

/** A form's optional choice among `options`, `{ value, label }`, in the platform's own picker. */
export function PickerField({ name, label, options, onChange }) {
  const { t } = useTranslation();
  const { value, frameRef, inputRef, commitValue } = useFormField({ name, label });

  function selectValue(pickerValue) {
    const nextValue = pickerValue === NO_VALUE ? null : pickerValue;
    if (nextValue === value) return;
    commitValue(nextValue);
    onChange(nextValue);
  }

  return (
    <FieldFrame ref={frameRef} label={label}>
      <PlatformPicker
        ref={inputRef}
        label={label}
        value={value ?? NO_VALUE}
        valueText={options.find((option) => option.value === value)?.label}
        onChange={selectValue}
      >
        {[{ value: NO_VALUE, label: t('editor.noSelection') }, ...options].map((option) => (
          <Picker.Item key={option.value} {...option} style={styles.item} />
        ))}
      </PlatformPicker>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  item: { color: colors.text, backgroundColor: colors.panel },
  // TalkBack skips a view whose opacity is exactly 0.
  transparent: { opacity: 0.002 },
});
