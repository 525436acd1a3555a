import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** Fills its parent with the decrypted image. The default `cachePolicy` would write it to disk. */
export function PassportImage({ uri }) {
  const { t } = useTranslation();

  return (
    <Image
      accessible
      accessibilityLabel={t('passport.image.title')}
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      // A bitmap decoded at the view's size would blur when zoomed.
      allowDownscaling={false}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
