export interface NameWord {
  /** As typed or stored. */
  spelling: string;
  /** Folded, without spaces. */
  text: string;
}

const MAX_WORD_LENGTH = 40;

/** Letters that Unicode normalization does not reduce to a base letter. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

// Accents, and Hebrew and Arabic vowel points. Indic and kana marks distinguish names, so they stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/g;
const APOSTROPHES_AND_INVISIBLES = /['‘’`´ʻʼ\p{Cf}]/gu;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}\p{Cf}'‘’`´]*/gu;
const ASCII_WORD = /^[a-z]{1,40}$/i;
// A kana, Han or Hangul character.
const UNSPACED_CHARACTER = /([\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3])/;

/**
 * Returns `text` in lower case, without accents and apostrophes, and with one
 * space for each run of other punctuation: "O’Dell-Núñez" gives "odell nunez".
 */
export function foldText(text: string): string {
  // On Hermes, each `normalize` is a call into the platform.
  if (ASCII_WORD.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replace(APOSTROPHES_AND_INVISIBLES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(/[^ -~]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Folds `name` to one word: "de la Cruz" gives "delacruz". */
export function foldName(name: string): string {
  return foldText(name).replace(/ /g, '');
}

export function isUnspacedScript(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}

/** In a script that has no spaces between names, each character is a word. */
export function splitWords(name: string): NameWord[] {
  // Most names are one ASCII word, and a search splits thousands of them.
  if (ASCII_WORD.test(name)) {
    return [{ spelling: name, text: name.toLowerCase() }];
  }
  return name
    .normalize('NFC')
    .split(UNSPACED_CHARACTER)
    .flatMap(segment => segment.match(WORD) ?? [])
    .map(word => [...word].slice(0, MAX_WORD_LENGTH).join(''))
    .map(spelling => ({ spelling, text: foldName(spelling) }))
    .filter(({ text }) => text !== '');
}

/** `words` must not be empty. */
export function joinWords(words: NameWord[]): NameWord {
  return words.reduce((left, right) => ({
    spelling: `${left.spelling} ${right.spelling}`,
    text: left.text + right.text,
  }));
}
