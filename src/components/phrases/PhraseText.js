import { StyleSheet, View } from 'react-native';

import { usePhraseContext } from '../../context/PhraseContext';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { KanaReading } from './KanaReading';

/** A phrase's Japanese meaning, after its `tag` if it has one, then its text and kana reading. */
export function PhraseText({ phrase, tag, fontSize }) {
  const { languageCode } = usePhraseContext();
  const { text, kana } = phrase.translations[languageCode];

  return (
    <>
      <View style={styles.meaning}>
        {tag}
        <AppText variant="small" languageCode="ja" style={styles.meaningText}>
          {phrase.ja}
        </AppText>
      </View>
      <AppText
        variant="header"
        fontSize={fontSize}
        languageCode={languageCode}
        maxFontSizeMultiplier={1.6}
      >
        {text}
      </AppText>
      <KanaReading kana={kana} variant="small" />
    </>
  );
}

const styles = StyleSheet.create({
  meaning: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, marginBottom: spacing.xs },
  meaningText: { flex: 1, marginTop: 1 },
});
