import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCENES } from '../../data/phrases';
import { FAVORITES_SCENE } from '../../hooks/useListedPhrases';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';

/** While `isHidden`, the chips collapse but stay mounted, which keeps their scroll offset. */
export const SceneChips = memo(function SceneChips({ isHidden, selectedScene, onSelect }) {
  const { t } = useTranslation();
  const shouldReduceMotion = useReducedMotion();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const chipCentersRef = useRef(new Map());

  function selectScene(scene) {
    // Centring the selected chip brings both of its neighbours into view.
    const x = Math.max(0, chipCentersRef.current.get(scene) - windowWidth / 2);
    scrollViewRef.current.scrollTo({ x, animated: !shouldReduceMotion });
    onSelect(scene);
  }

  return (
    <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={t('phrases.scene')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[FAVORITES_SCENE, ...SCENES].map((scene) => (
          <Chip
            key={scene}
            label={t(`phrases.scenes.${scene}`)}
            icon={scene === FAVORITES_SCENE ? 'star' : undefined}
            isSelected={scene === selectedScene}
            disabled={isHidden}
            onLayout={({ nativeEvent: { layout } }) =>
              chipCentersRef.current.set(scene, layout.x + layout.width / 2)
            }
            onPress={() => selectScene(scene)}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  hidden: { height: 0, overflow: 'hidden' },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
