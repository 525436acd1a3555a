import { useTranslation } from 'react-i18next';

import { MAX_CARD_FONT_SCALE } from '../../hooks/useShowModeLayout';
import { cardColors } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FieldLink } from './FieldLink';

function getTextProps(role, sizes) {
  switch (role) {
    case 'primary':
    case 'secondary':
      return { variant: 'strong', fontSize: sizes[role], color: cardColors.text };
    case 'gloss':
      return { fontSize: 15, color: cardColors.label };
    default:
      return { fontSize: 17, color: cardColors.supportingText };
  }
}

/** Draws one line of the card model. `color` replaces the colour of the line's role. */
export function CardLine({ line, sizes, color }) {
  const { t } = useTranslation();
  const fieldName = line.fieldRef && t(`cards.fields.${line.fieldRef.name}`);

  if (line.role === 'missing')
    return <FieldLink label={t('cards.enterField', { fieldName })} fieldRef={line.fieldRef} />;

  const textProps = getTextProps(line.role, sizes);
  return (
    <>
      <AppText
        {...textProps}
        color={color ?? textProps.color}
        languageCode={line.languageCode}
        lineBreakStrategyIOS="hangul-word"
        maxFontSizeMultiplier={MAX_CARD_FONT_SCALE}
      >
        {line.text}
      </AppText>
      {line.isUnreadable && (
        <FieldLink label={t('cards.fixUnreadable', { fieldName })} fieldRef={line.fieldRef} />
      )}
    </>
  );
}
