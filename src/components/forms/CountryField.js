import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { useFormField } from '../../hooks/useFormField';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { listCountryOptions } from '../emergency/listCountryOptions';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';

function renderCountry({ label, leading }, isSelected) {
  return (
    <ListRow
      accessible
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      leading={leading}
      title={label}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} color={colors.accent} />}
      style={styles.option}
    />
  );
}

/** A form's choice among the 19 countries. `fallbackCode` is shown while the value is null. */
export function CountryField({ name, label, hint, fallbackCode }) {
  const { t, i18n } = useTranslation();
  const { value, errorMessage, frameRef, commitValue } = useFormField({ name, label });
  const dropdownRef = useRef(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useMemo(() => listCountryOptions(i18n.language), [i18n.language]);
  const selectedOption = options.find((option) => option.value === (value ?? fallbackCode));
  const selectCountry = (code) => commitValue(code === fallbackCode ? null : code);

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="header" fontSize={18} style={styles.title}>
        {label}
      </AppText>
      <IconButton
        icon="close"
        label={t('common.close')}
        backgroundColor={colors.input}
        onPress={() => dropdownRef.current.close()}
      />
    </View>
  );

  // Dropdown gives its own button and rows no role, so both are drawn here and its text is hidden.
  // VoiceOver reads its open list as one element, so VoiceOver's double tap opens a sheet instead.
  return (
    <FieldFrame ref={frameRef} label={label} errorMessage={errorMessage} hint={hint}>
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        dropdownPosition="bottom"
        autoScroll={false}
        data={options}
        valueField="value"
        value={selectedOption?.value}
        activeColor={colors.input}
        backgroundColor={colors.backdrop}
        containerStyle={styles.list}
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        flatListProps={{
          role: 'radiogroup',
          accessibilityLabel: label,
          initialNumToRender: options.length,
          ListHeaderComponent: header,
          stickyHeaderIndices: [0],
        }}
        renderItem={renderCountry}
        renderRightIcon={(isOpen) => (
          <SelectBox
            label={label}
            valueText={selectedOption?.label}
            leading={selectedOption && <Flag countryCode={selectedOption.value} />}
            isOpen={isOpen}
            hasError={Boolean(errorMessage)}
            style={styles.button}
            onAccessibilityTap={() => setIsSheetOpen(true)}
          />
        )}
        onFocus={() => Keyboard.dismiss()}
        onChange={(option) => selectCountry(option.value)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={selectedOption?.value}
          onSelect={selectCountry}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  hidden: { display: 'none' },
  list: {
    maxHeight: '82%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    backgroundColor: colors.panel,
  },
  title: { flex: 1 },
  option: { paddingHorizontal: spacing.xl },
});
