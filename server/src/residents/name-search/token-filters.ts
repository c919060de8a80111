import { foldText, MIN_FUZZY_NAME_LENGTH, type QueryToken } from '@foyer/core';
import { getAccentedLetters } from './accented-letters';
import {
  matchAll,
  matchAny,
  matchLaterWordStart,
  matchValues,
  matchWordEnd,
  matchWordStart,
  type FieldFilter,
} from './field-filters';

const FUZZY_HEAD_LENGTH = 4;
/** Shorter variants, such as "al", occur inside too many names for `contains`. */
const MIN_CONTAINED_VARIANT_LENGTH = 4;

export interface HeadOptions {
  /** How many leading letters of a token the filter compares. */
  headLength: number;
  isAccentSensitive: boolean;
}

function matchInitials(initials: string[]): FieldFilter {
  if (initials.length === 0) {
    return matchAny();
  }
  return matchAny(
    matchValues('startsWith', initials),
    matchAll(
      matchValues('contains', [' ', '-']),
      matchLaterWordStart(...initials),
    ),
  );
}

/**
 * A stored name that folds to `letters` but differs from them is plain up to
 * its first accent or punctuation mark. Listing those starts ("bó", "bož",
 * "bozí") grows linearly, where listing whole spellings grows exponentially.
 * Each list follows a short condition, so that a database skips it for most rows.
 */
function matchAccentedStart(
  letters: string[],
  isAccentSensitive: boolean,
): FieldFilter {
  const filters = letters.map((letter, index) => {
    const accentedLetters = isAccentSensitive ? getAccentedLetters(letter) : [];
    if (index === 0) {
      return matchInitials(accentedLetters);
    }
    const head = letters.slice(0, index).join('');
    const punctuation = ["'", '’', '.', ` ${letter}`, `-${letter}`];
    const starts = [...accentedLetters, ...punctuation].map(
      next => head + next,
    );
    return matchAll(matchWordStart(head), matchValues('contains', starts));
  });
  return matchAny(...filters);
}

/** Selects by the head of the token and by its end, which excludes most longer names. */
export function matchExact(
  { text, spelling }: QueryToken,
  { headLength, isAccentSensitive }: HeadOptions,
): FieldFilter {
  const letters = [...text];
  const head = letters.slice(0, headLength);
  const lastLetter = letters.slice(-1).join('');
  const accentedEndings = isAccentSensitive
    ? getAccentedLetters(lastLetter)
    : [];
  const endFilter =
    letters.length <= headLength
      ? matchWordEnd(text)
      : matchAny(
          matchWordEnd(lastLetter),
          matchValues('contains', accentedEndings),
        );
  return matchAny(
    matchValues('equals', [spelling]),
    matchAll(matchWordStart(head.join('')), endFilter),
    matchAccentedStart(head, isAccentSensitive),
  );
}

/** The typed `spelling` covers accented letters that `getAccentedLetters` does not list. */
export function matchPrefix(
  { text, spelling }: QueryToken,
  { headLength, isAccentSensitive }: HeadOptions,
): FieldFilter {
  const head = [...text].slice(0, headLength);
  return matchAny(
    matchValues('startsWith', [spelling]),
    matchWordStart(head.join('')),
    matchAccentedStart(head, isAccentSensitive),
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
    const transposedHead = [
      ...before,
      letters[index + 1],
      letter,
      ...head.slice(index + 2),
    ];
    return matchAny(
      matchAroundEdit(before, letters.slice(index + editLength)),
      matchValues('contains', [transposedHead.join('')]),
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
