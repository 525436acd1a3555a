import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const WORDS = /\S+ ?/g;

/** Each word is its own text element, because a line of katakana may break inside any word. */
export function KanaReading({ kana, ...textProps }) {
  return (
    <View style={styles.words}>
      {kana.match(WORDS).map((word, index) => (
        <AppText
          key={index}
          color={colors.highlight}
          languageCode="ja"
          style={styles.word}
          {...textProps}
        >
          {word}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  word: { flexShrink: 1 },
});
