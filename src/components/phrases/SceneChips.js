import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SCENES } from '../../data/phrases';
import { FAVORITES_SCENE } from '../../hooks/useListedPhrases';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';

// The selected chip scrolls to this offset, which brings its neighbours into view.
const SELECTED_CHIP_INSET = 120;

/** While `isHidden`, the chips collapse but stay mounted, which keeps their scroll offset. */
export const SceneChips = memo(function SceneChips({ isHidden, selectedScene, onSelect }) {
  const { t } = useTranslation();
  const shouldReduceMotion = useReducedMotion();
  const scrollViewRef = useRef(null);
  const chipOffsetsRef = useRef(new Map());

  function selectScene(scene) {
    const x = Math.max(0, chipOffsetsRef.current.get(scene) - SELECTED_CHIP_INSET);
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
            onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(scene, nativeEvent.layout.x)}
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
