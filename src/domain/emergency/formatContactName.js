import { getInterfaceName } from '../../data/getInterfaceName';

const MAX_JAPANESE_LINE_LENGTH = 13;

/** Japanese wraps at any character, so a long mission name gets a line break before 日本. */
export function formatContactName(contact, language) {
  const name = getInterfaceName(contact, language);
  return name.length > MAX_JAPANESE_LINE_LENGTH ? name.replace('日本', '\n日本') : name;
}
