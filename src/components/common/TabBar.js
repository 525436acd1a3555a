import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The bottom tab bar. Its height follows its labels, so they are not clipped at large text sizes. */
export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, iconName } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.supportingText;

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <Icon name={isSelected ? iconName : `${iconName}-outline`} size={24} color={color} />
            <AppText
              variant={isSelected ? 'tag' : 'caption'}
              fontSize={11}
              color={color}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
