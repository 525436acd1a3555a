import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row with an `icon` tile or a `leading` element, a title and a subtitle. With `onPress` it is a
 * button whose `trailing` element defaults to a chevron. `children` go under the subtitle.
 */
export function ListRow({
  icon,
  iconColor,
  leading = icon && <IconTile icon={icon} color={iconColor} />,
  title,
  titleLanguageCode,
  subtitle,
  subtitleLanguageCode,
  numberOfLines,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} />,
  style,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong" languageCode={titleLanguageCode} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color={colors.supportingText}
            languageCode={subtitleLanguageCode}
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
