import { cardColors } from './tokens';

/** Colours of the printout. Each text colour is dark enough to read when printed in grey. */
export const printColors = {
  text: cardColors.text,
  supportingText: cardColors.supportingText,
  label: cardColors.label,
  severe: cardColors.severe,
  onSevere: cardColors.onSevere,
  rule: '#B9B6AD',
  fill: '#F3F0E6',
};
