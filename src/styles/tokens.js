/** Colours of the dark screens, which the traveller reads. */
export const colors = {
  screen: '#0A0A0F',
  bar: '#13131A',
  panel: '#1C1C26',
  input: '#242432',
  border: 'rgba(255,255,255,0.07)',
  strongBorder: 'rgba(255,255,255,0.13)',
  backdrop: 'rgba(0,0,0,0.72)',
  text: '#F0EFE8',
  supportingText: '#A9A7B2',
  placeholder: '#8F8D99',
  accent: '#C9A84C',
  highlight: '#E8C76B',
  onAccent: '#14131A',
  success: '#34C97E',
  info: '#6FAAE8',
  warning: '#F0A04B',
  danger: '#F07A72',
};

/** Colours of the ivory cards, which the other person reads. */
export const cardColors = {
  background: '#FBF8F0',
  control: '#EEE8D6',
  divider: '#DDD5BE',
  text: '#14131A',
  supportingText: '#504D58',
  label: '#5F4A0E',
  severe: '#9E1B1B',
  onSevere: '#FFFFFF',
  warning: '#6B3500',
  warningBackground: '#FBE3C0',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { tag: 8, tile: 12, input: 14, panel: 20, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, maxContentWidth: 640 };

export const textVariants = {
  display: { fontSize: 36, weight: 'bold' },
  title: { fontSize: 26, weight: 'bold' },
  header: { fontSize: 20, weight: 'bold' },
  strong: { fontSize: 16, weight: 'bold' },
  body: { fontSize: 16, weight: 'regular' },
  smallStrong: { fontSize: 14, weight: 'bold' },
  small: { fontSize: 14, weight: 'regular' },
  captionStrong: { fontSize: 13, weight: 'bold' },
  caption: { fontSize: 13, weight: 'regular' },
  tag: { fontSize: 12, weight: 'bold' },
};

/** Returns the six-digit `hexColor` at 16% opacity. */
export function getTint(hexColor) {
  return `${hexColor}29`;
}

/** Returns the six-digit `hexColor` at 40% opacity. */
export function getOutline(hexColor) {
  return `${hexColor}66`;
}
