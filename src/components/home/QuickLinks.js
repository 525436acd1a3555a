import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Touchable } from '../common/Touchable';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

const LINKS = [
  { routeName: 'Cards', icon: 'albums-outline', labelKey: 'home.cards' },
  { routeName: 'Booklet', icon: 'book-outline', labelKey: 'tabs.Booklet' },
  { routeName: 'TripEditor', icon: 'create-outline', labelKey: 'home.editTrip' },
  { routeName: 'Shelf', icon: 'library-outline', labelKey: 'home.shelf' },
];

export const QuickLinks = memo(function QuickLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.links}>
      {LINKS.map(({ routeName, icon, labelKey }) => (
        <Touchable
          key={routeName}
          aria-label={t(labelKey)}
          style={[styles.link, fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.halfWidthLink]}
          onPress={() => navigation.navigate(routeName)}
        >
          <Panel style={styles.panel}>
            <Icon name={icon} size={24} color={colors.accent} />
            <AppText variant="captionStrong" align="center">
              {t(labelKey)}
            </AppText>
          </Panel>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { flexGrow: 1, flexBasis: '20%' },
  halfWidthLink: { flexBasis: '40%' },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
