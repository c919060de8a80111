import {
  MIN_NAME_QUERY_LENGTH,
  type NameSearchRequest,
} from '../schemas/name-search';
import { foldName, splitWords, type NameWord } from './fold-text';

export const MAX_VARIANT_COUNT = 60;
const MAX_TOKEN_COUNT = 8;

export interface NameVariant extends NameWord {
  /** True for a romanization (Li, Lee). A nickname (Tom, Thomas) applies to given names only. */
  appliesToSurnames: boolean;
}

export interface QueryToken extends NameWord {
  /** The most likely variant first. */
  variants: NameVariant[];
  /** Typed as a part of a hyphenated name. */
  isHyphenated?: boolean;
}

export function isSearchableName(name: string): boolean {
  const letters = splitWords(name).flatMap(
    ({ text }) => text.match(/[\p{L}\p{M}]/gu) ?? [],
  );
  return letters.length >= MIN_NAME_QUERY_LENGTH;
}

export function parseNameQuery({
  name,
  variants,
}: NameSearchRequest): QueryToken[] {
  return splitWords(name)
    .slice(0, MAX_TOKEN_COUNT)
    .map(word => ({
      ...word,
      variants: parseVariants(word.text, variants),
      isHyphenated:
        name.includes(`${word.spelling}-`) ||
        name.includes(`-${word.spelling}`),
    }));
}

/** Each of `pairs` is `token:variant` or `token:variant:surname`. */
function parseVariants(tokenText: string, pairs: string[]): NameVariant[] {
  return pairs
    .map(pair => pair.split(':'))
    .filter(([token = '']) => foldName(token) === tokenText)
    .map(([, spelling = '', scope]) => ({
      spelling,
      text: foldName(spelling),
      appliesToSurnames: scope === 'surname',
    }))
    .filter(({ text }) => text !== '');
}
