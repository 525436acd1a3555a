import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShowCard } from '../../hooks/useShowCard';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';

/** Opens the card that asks for an ambulance for the person of a severe `allergyCard`. */
export function ReactionHelpLink({ allergyCard }) {
  const { t } = useTranslation();
  const showCard = useShowCard();
  const { ref, countryCode, languageCode } = allergyCard;
  const cardRef = { kind: 'help', topic: 'allergicReaction', countryCode, rowId: ref.rowId };

  return (
    <Button
      variant="card"
      icon="medkit"
      label={t('showMode.reactionHelp')}
      style={styles.link}
      onPress={() => showCard(cardRef, languageCode)}
    />
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: spacing.md },
});
