import { Dimensions } from 'react-native';

const UNSCALED_TEXT_SELECTOR = '[dir="auto"]:not([data-scaled])';

// react-native-web drops maxFontSizeMultiplier, so it is read from the element's React props.
// Icons have none, and keep their size as they do on a phone.
function getMaxFontScale(element) {
  const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  let owner = fiber.return;
  while (typeof owner.type !== 'string' && !owner.memoizedProps?.maxFontSizeMultiplier) {
    owner = owner.return;
  }
  return owner.memoizedProps.maxFontSizeMultiplier ?? 1;
}

function scaleTextElement(element, fontScale) {
  const scale = Math.min(fontScale, getMaxFontScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  element.dataset.scaled = 'true';
}

/** Stands in for the phone's text size setting, which a browser does not have. */
export function simulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  new MutationObserver(() =>
    document
      .querySelectorAll(UNSCALED_TEXT_SELECTOR)
      .forEach((element) => scaleTextElement(element, fontScale)),
  ).observe(document.body, { childList: true, subtree: true });
}
