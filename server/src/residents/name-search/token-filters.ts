import { foldText, MIN_FUZZY_NAME_LENGTH, type QueryToken } from '@foyer/core';
import { getAccentedLetters } from './accented-letters';
import {
  matchAll,
  matchAny,
  matchValues,
  matchWordEnd,
  matchWordStart,
  type FieldFilter,
} from './field-filters';

const FUZZY_HEAD_LENGTH = 4;
/** Shorter variants, such as "al", occur inside too many names for `contains`. */
const MIN_CONTAINED_VARIANT_LENGTH = 4;

/**
 * A stored name that folds to `letters` but differs from them has a first
 * accent or punctuation mark, and is plain up to there. Listing those starts
 * ("bó", "bož", "bozí") grows linearly, where listing spellings is exponential.
 */
function matchAccentedStart(letters: string[]): FieldFilter {
  const filters = letters.map((letter, index) => {
    const accentedLetters = getAccentedLetters(letter);
    if (index === 0) {
      return matchWordStart(...accentedLetters);
    }
    const head = letters.slice(0, index).join('');
    const punctuation = ["'", '’', '.', ` ${letter}`, `-${letter}`];
    return matchValues(
      'contains',
      [...accentedLetters, ...punctuation].map(next => head + next),
    );
  });
  return matchAny(...filters);
}

/** Selects by the first `headLength` letters of `token`, and by its end. */
export function matchExact(
  { text, spelling }: QueryToken,
  headLength: number,
): FieldFilter {
  const letters = [...text];
  const head = letters.slice(0, headLength);
  const lastLetter = letters.slice(-1).join('');
  const endFilter =
    letters.length <= headLength
      ? matchWordEnd(text, spelling)
      : matchAny(
          matchWordEnd(lastLetter, spelling),
          matchValues('contains', getAccentedLetters(lastLetter)),
        );
  return matchAny(
    matchAll(matchWordStart(head.join(''), spelling), endFilter),
    matchAccentedStart(head),
  );
}

/** Selects by the first `headLength` letters of `token`. */
export function matchPrefix(
  { text, spelling }: QueryToken,
  headLength: number,
): FieldFilter {
  const head = [...text].slice(0, headLength);
  return matchAny(
    matchWordStart(head.join(''), spelling),
    matchAccentedStart(head),
  );
}

/** A double name is selected by its last word, because its separator varies. */
export function matchVariants({ variants }: QueryToken): FieldFilter {
  const filters = variants.map(({ text, spelling }) => {
    const lastWord = spelling.replace(/^.*[ -](?=\p{L})/u, '');
    return matchValues(
      text.length < MIN_CONTAINED_VARIANT_LENGTH ? 'equals' : 'contains',
      [lastWord, foldText(lastWord)],
    );
  });
  return matchAny(...filters);
}

/**
 * One edit leaves the letters `before` it and `after` it intact. Either end of
 * `after` suffices, so that an accent in the other end does not hide the name.
 */
function matchAroundEdit(before: string[], after: string[]): FieldFilter {
  const fragmentLength = before.length > 0 ? 3 : 4;
  const fragments = [
    after.slice(0, fragmentLength),
    after.slice(-fragmentLength),
  ].map(letters => letters.join(''));
  return matchAll(
    ...(before.length > 0 ? [matchWordStart(before.join(''))] : []),
    ...(after.length > 0 ? [matchValues('contains', fragments)] : []),
  );
}

/** Covers an edit at each of the first letters of `token`; a later edit leaves them intact. */
export function matchFuzzy({ text }: QueryToken): FieldFilter {
  const letters = [...text];
  if (letters.length < MIN_FUZZY_NAME_LENGTH - 1) {
    return matchAny();
  }
  // A token shorter than any fuzzy name can only have lost a letter.
  const editLength = letters.length < MIN_FUZZY_NAME_LENGTH ? 0 : 1;
  const head = letters.slice(0, FUZZY_HEAD_LENGTH);
  const editsInHead = head.map((letter, index) => {
    const before = letters.slice(0, index);
    const transposition = [...before, letters[index + 1], letter].join('');
    return matchAny(
      matchAroundEdit(before, letters.slice(index + editLength)),
      matchWordStart(transposition + head.slice(index + 2).join('')),
    );
  });
  return matchAny(...editsInHead, matchWordStart(head.join('')));
}

/** Selects the names that share the initial of `token` and a later letter pair. */
export function matchResemblance({ text }: QueryToken): FieldFilter {
  const [initial = '', ...letters] = text;
  const letterPairs = letters
    .slice(1)
    .map((letter, index) => letters[index] + letter);
  return matchAll(
    matchWordStart(initial),
    matchAny(
      matchValues('contains', letterPairs),
      matchValues('endsWith', letters.slice(-1)),
    ),
  );
}
