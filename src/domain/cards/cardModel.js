// The one structure behind Show Mode, read aloud and the printout.
//
// card:  { id, ref, type, countryCode, languageCode, title, blocks, missingFields, unreadableFields }
// block: { type, label, lines }. `type` is one of
//          alert      the life-threatening banner
//          request    the opening line of a card
//          statement  a main sentence
//          field      a labelled value
//          hero       text as large as the screen allows
//          item       one food; `isSevere` marks it
//          note       a supporting sentence
// line:  { role, text, languageCode, isBundled }. `role` is one of
//          primary      what the other person reads first
//          secondary    a second prominent line, such as an address
//          detail       supporting text
//          translation  English, or another language of the card's country
//          gloss        Japanese, shown on request
//          missing      no text; `fieldRef` names the empty field
// fieldRef: { name, collection, rowId, field } locates a value in its editor.
import { detectTextLanguage, isUnreadableIn } from './readability';

const TRANSLATED_ROLES = ['translation', 'gloss'];

/** `ref` is the argument with which `buildCard` builds the card again. */
export function createCard({ ref, blocks, ...properties }) {
  const missingFields = [];
  const unreadableFields = [];
  for (const block of blocks) {
    for (const line of block.lines) {
      if (line.role === 'missing') missingFields.push(line.fieldRef);
      if (line.isUnreadable) unreadableFields.push(line.fieldRef);
    }
  }
  return {
    id: Object.values(ref).join(':'),
    ref,
    ...properties,
    blocks,
    missingFields,
    unreadableFields,
  };
}

/** Drops a translation or gloss that repeats an earlier line, as "Transit" does in French. */
export function omitRepeatedTranslations(lines) {
  return lines.filter(
    ({ role, text }, index) =>
      !TRANSLATED_ROLES.includes(role) || lines.findIndex((line) => line.text === text) === index,
  );
}

export function createBlock(type, lines, label = []) {
  return { type, label, lines };
}

/**
 * Returns bundled text in `languageCode`, English and Japanese; `getText(code)` gives each.
 * English is the primary line when it is the card's language or the translation is missing.
 */
export function createBundledLines(languageCode, getText) {
  const createLine = (role, code, text = getText(code)) => ({
    role,
    text,
    languageCode: code,
    isBundled: true,
  });
  const localText = languageCode === 'en' ? null : getText(languageCode);

  return localText
    ? [
        createLine('primary', languageCode, localText),
        createLine('translation', 'en'),
        createLine('gloss', 'ja'),
      ]
    : [createLine('primary', 'en'), createLine('gloss', 'ja')];
}

/** Creates a line of text that is never read aloud, because it is not bundled with the app. */
export function createLiteralLine(role, text, languageCode) {
  return { role, text, languageCode, isBundled: false };
}

export function createMissingLine(fieldRef) {
  return { role: 'missing', fieldRef };
}

/** Creates the line for `text` that the user typed into the field `fieldRef`. */
export function createUserLine(
  role,
  text,
  { fieldRef, countryCode, isUnreadable = isUnreadableIn(text, countryCode) },
) {
  if (!text) return createMissingLine(fieldRef);
  return {
    role,
    text,
    languageCode: detectTextLanguage(text, countryCode),
    isBundled: false,
    fieldRef,
    isUnreadable,
  };
}
