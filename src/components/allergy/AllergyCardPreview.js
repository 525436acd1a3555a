import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { buildAllergyCard } from '../../domain/cards/buildAllergyCard';
import { listGlossBlocks } from '../../domain/cards/listGlossBlocks';
import { dietProfileFormSchema } from '../../domain/schemas/dietProfileFormSchema';
import { useCurrentCountryCode } from '../../hooks/useCurrentCountryCode';
import { useActiveTrip } from '../../hooks/useStores';
import { cardColors, radii, spacing } from '../../styles/tokens';
import { getPreviewSizes } from '../cards/blockSizes';
import { CardBlock } from '../cards/CardBlock';
import { FieldFrame } from '../forms/FieldFrame';

const GlossCard = memo(function GlossCardView({ formValues }) {
  const { t } = useTranslation();
  const trip = useActiveTrip();
  const countryCode = useCurrentCountryCode();
  const { success, output: profile } = v.safeParse(dietProfileFormSchema, formValues);
  const card = success && buildAllergyCard(trip, profile, null, countryCode);
  if (!card) return null;

  return (
    <FieldFrame label={t('allergy.preview')} hint={t('allergy.previewHint')}>
      <View style={styles.card}>
        {listGlossBlocks(card).map((block, index) => (
          <CardBlock key={index} block={block} sizes={getPreviewSizes(block)} isCompact />
        ))}
      </View>
    </FieldFrame>
  );
});

/** Shows, in Japanese, every sentence of the card that the form's values would make. */
export function AllergyCardPreview() {
  // Deferred, so that a keystroke does not wait for the card to be built again.
  const formValues = useDeferredValue(useWatch());
  return <GlossCard formValues={formValues} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: cardColors.background,
  },
});
