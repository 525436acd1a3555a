import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useGuardedAction } from '../../hooks/useGuardedAction';
import { usePassportImagePicker } from '../../hooks/usePassportImagePicker';
import { usePassport, usePassportStore } from '../../hooks/useStores';
import { colors, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import { Touchable } from '../common/Touchable';
import { DeleteDialog } from '../forms/DeleteDialog';
import { CameraDeniedDialog } from './CameraDeniedDialog';
import { PassportImage } from './PassportImage';

const PAGE_ASPECT_RATIO = 125 / 88;
const ICONS_BY_SOURCE = { camera: 'camera', library: 'images' };

/** The photo page's image, with the controls that add, replace and delete it. */
export function PassportImagePanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useGuardedAction();
  const { imageUri, isImageUnreadable } = usePassport();
  const deleteImage = usePassportStore((state) => state.deleteImage);
  const { pickImage, isPicking, isCameraDenied, dismissCameraDenial } = usePassportImagePicker();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText role="heading" variant="strong" style={styles.title}>
          {t('passport.image.heading')}
        </AppText>
        {isPicking && (
          <ActivityIndicator aria-label={t('passport.image.saving')} color={colors.accent} />
        )}
        {(Boolean(imageUri) || isImageUnreadable) && (
          <IconButton
            icon="trash-outline"
            label={t('passport.image.delete')}
            color={colors.supportingText}
            style={styles.deleteButton}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </View>
      {Boolean(imageUri) && (
        <Touchable
          aria-label={t('passport.image.enlarge')}
          style={styles.thumbnail}
          onPress={() => navigation.navigate('PassportImage')}
        >
          <PassportImage uri={imageUri} />
          <View style={styles.enlargeBadge}>
            <Icon name="expand" size={18} color={colors.text} />
          </View>
        </Touchable>
      )}
      {isImageUnreadable && <Notice tone="warning" message={t('passport.image.unreadable')} />}
      <View style={styles.sources}>
        {Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => (
          <Button
            key={source}
            isCompact
            variant="tonal"
            icon={icon}
            label={t(`passport.image.${imageUri ? 'replace' : 'add'}.${source}`)}
            disabled={isPicking}
            style={styles.source}
            onPress={() => pickImage(source)}
          />
        ))}
      </View>
      <Notice isInline tone="neutral" message={t('passport.image.hint')} />
      {isCameraDenied && <CameraDeniedDialog onDismiss={dismissCameraDenial} />}
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('passport.image.deleteTitle')}
          onDelete={() =>
            runAction(deleteImage, { failureMessage: t('errors.passportDeleteFailed') })
          }
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  title: { flex: 1 },
  deleteButton: { margin: -10 },
  thumbnail: {
    aspectRatio: PAGE_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.screen,
  },
  enlargeBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
