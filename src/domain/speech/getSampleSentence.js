import templates from '../../data/cardTemplates/destination.json';
import { createTemplateReader } from '../cards/cardTemplates';

/** Returns a short bundled sentence in `languageCode`, without loading the phrase tables. */
export function getSampleSentence(languageCode) {
  return createTemplateReader(templates).getLabel('request', languageCode);
}
