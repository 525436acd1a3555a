import { useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { EditorContext } from '../../context/EditorContext';
import { spacing } from '../../styles/tokens';

// Leaves room for the Save bar and one line of error text between the caret and the keyboard.
const KEYBOARD_CLEARANCE = 130;

/** The keyboard-aware scroller of every form. It focuses the route's `focusField` on opening. */
export function FormScrollView({ children }) {
  const focusField = useRoute().params?.focusField;
  const { setFocus } = useFormContext();
  const scrollViewRef = useAnimatedRef();
  const contentRef = useRef(null);

  const editor = useMemo(
    () => ({
      focusField,
      scrollViewRef,
      scrollToView(view) {
        view.measureLayout(contentRef.current, (left, top) =>
          scrollViewRef.current?.scrollTo({ y: top - spacing.lg }),
        );
      },
    }),
    [focusField, scrollViewRef],
  );

  useEffect(() => {
    if (focusField) setFocus(focusField);
  }, [focusField, setFocus]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <EditorContext value={editor}>{children}</EditorContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
