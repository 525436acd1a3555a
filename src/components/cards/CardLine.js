import { useTranslation } from 'react-i18next';

import { cardColors } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FieldLink } from './FieldLink';

const MIN_SECONDARY_FONT_SIZE = 22;
const SECONDARY_SCALE = 0.5;

function getTextProps(role, primaryFontSize) {
  switch (role) {
    case 'primary':
      return { variant: 'strong', fontSize: primaryFontSize, color: cardColors.text };
    case 'secondary':
      return {
        variant: 'strong',
        fontSize: Math.max(MIN_SECONDARY_FONT_SIZE, primaryFontSize * SECONDARY_SCALE),
        color: cardColors.text,
      };
    case 'gloss':
      return { fontSize: 15, color: cardColors.label };
    default:
      return { fontSize: 17, color: cardColors.supportingText };
  }
}

/** Draws one line of the card model. `color` replaces the colour of the line's role. */
export function CardLine({ line, primaryFontSize, color }) {
  const { t } = useTranslation();
  const fieldName = line.fieldRef && t(`cards.fields.${line.fieldRef.name}`);

  if (line.role === 'missing')
    return <FieldLink label={t('cards.enterField', { fieldName })} fieldRef={line.fieldRef} />;

  const textProps = getTextProps(line.role, primaryFontSize);
  return (
    <>
      <AppText
        {...textProps}
        color={color ?? textProps.color}
        languageCode={line.languageCode}
        maxFontSizeMultiplier={1.5}
      >
        {line.text}
      </AppText>
      {line.isUnreadable && (
        <FieldLink label={t('cards.fixUnreadable', { fieldName })} fieldRef={line.fieldRef} />
      )}
    </>
  );
}
