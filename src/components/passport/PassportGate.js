import { StyleSheet, View } from 'react-native';

import { usePassportLock } from '../../hooks/usePassportLock';
import { usePassport } from '../../hooks/useStores';
import { PassportCover } from './PassportCover';
import { PassportFailure } from './PassportFailure';

/** Mounts `children` only while the passport is unlocked, and covers them while the app is inactive. */
export function PassportGate({ children }) {
  const { status, isAppActive } = usePassportLock();
  const passport = usePassport();

  if (status === 'noPasscode' || status === 'readFailed') return <PassportFailure cause={status} />;
  if (status !== 'unlocked') return <PassportCover />;
  if (passport.isKeyLost) return <PassportFailure cause="keyLost" />;

  return (
    <View style={styles.container}>
      <View aria-hidden={!isAppActive} collapsable={false} style={styles.container}>
        {children}
      </View>
      {!isAppActive && (
        <View style={StyleSheet.absoluteFill}>
          <PassportCover />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
