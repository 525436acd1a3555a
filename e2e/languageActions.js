import { getInterfaceName } from '../src/data/getInterfaceName';
import { getLanguage } from '../src/data/languages';
import { pickOption } from './editorActions';

export function pickLanguage(app, languageCode, interfaceLanguage) {
  const name = getInterfaceName(getLanguage(languageCode), interfaceLanguage);
  return pickOption(app, 'common.language', name);
}
