const UNFINISHED_SYLLABLE = /([ぁ-ゖー])[b-df-hj-np-tv-z]{1,2}$/;

/** Removes the consonants that a romaji keyboard shows until their vowel is typed, as in といr. */
export function removeUnfinishedSyllable(query) {
  return query.replace(UNFINISHED_SYLLABLE, '$1');
}
