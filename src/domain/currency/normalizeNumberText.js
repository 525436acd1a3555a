import { normalizeCode } from '../../utils/normalizeText';

/** Folds width, case, dashes and separators. A Japanese keyboard types 。 and 、 for . and , */
export function normalizeNumberText(text) {
  return normalizeCode(text.replace(/[’‘´`]/g, "'").normalize('NFKC'))
    .toLowerCase()
    .replaceAll('。', '.')
    .replaceAll('、', ',');
}
