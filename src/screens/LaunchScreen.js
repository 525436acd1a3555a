import { Image, StyleSheet, View } from 'react-native';

/** Continues the native splash screen while the fonts and the database load. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Image
        source={require('../../assets/splash-icon.png')}
        fadeDuration={0}
        style={styles.logo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  logo: { width: 200, height: 200 },
});
