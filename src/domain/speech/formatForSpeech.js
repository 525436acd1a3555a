// Salarié(e), Lehrer(in). A bracket after a space holds whole words, which are kept.
const BRACKETED_ENDING = /([a-zà-ÿ])\([a-zà-ÿ]{1,4}\)/gi;
// allergico/a, serveur/-euse
const SLASHED_ENDING = /([a-zà-ÿ])\/(?:-[a-zà-ÿ]+|[aeo]s?|in)(?![a-zà-ÿ])/gi;
// Either Thai particle would state the speaker's gender, and the sentence is complete without one.
const THAI_PARTICLE_PAIR = /\s*\(?(?:ครับ|ค่ะ|คะ)\s*\/\s*(?:ครับ|ค่ะ|คะ)\)?/g;
const SLASH = /\s*[/／]\s*/g;

/** Removes the written-only forms of `text` that a speech engine would read out as symbols. */
export function formatForSpeech(text) {
  return text
    .replace(BRACKETED_ENDING, '$1')
    .replace(SLASHED_ENDING, '$1')
    .replace(THAI_PARTICLE_PAIR, '')
    .replace(SLASH, ', ');
}
