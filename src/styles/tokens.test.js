import { cardColors, colors } from './tokens';

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(lightColor, darkColor) {
  return (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);
}

it.each([
  'text',
  'supportingText',
  'placeholder',
  'accent',
  'highlight',
  'success',
  'info',
  'warning',
  'danger',
])('colors.%s has a contrast of 4.5 on the lightest dark surface', (name) => {
  expect(getContrastRatio(colors[name], colors.input)).toBeGreaterThanOrEqual(4.5);
});

it.each(['text', 'supportingText', 'label', 'severe', 'warning'])(
  'cardColors.%s has a contrast of 7 on a card',
  (name) => {
    expect(getContrastRatio(cardColors.background, cardColors[name])).toBeGreaterThanOrEqual(7);
  },
);
