import type { Resident } from '../schemas/resident';
import { joinWords, splitWords, type NameWord } from './fold-text';

/** In sort order. */
const NAME_FIELDS = ['lastName', 'preferredName', 'firstName'] as const;
const MAX_FIELD_WORD_COUNT = 8;
const MAX_JOINED_WORD_COUNT = 3;

type NameField = (typeof NAME_FIELDS)[number];

export type SearchableResident = Pick<Resident, NameField | 'status'>;

/** A word of a name field, or adjacent words joined: "Ji-woo" gives ji, woo and jiwoo. */
export interface NameTerm extends NameWord {
  field: NameField;
  isWholeField: boolean;
  /** Position among all the resident's words; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

/** Returns `[start, end)` for each run of adjacent words that may be written as one. */
export function listWordRanges(wordCount: number): [number, number][] {
  const ranges: [number, number][] = [];
  for (let start = 0; start < wordCount; start += 1) {
    const maxEnd = Math.min(wordCount, start + MAX_JOINED_WORD_COUNT);
    for (let end = start + 1; end <= maxEnd; end += 1) {
      ranges.push([start, end]);
    }
  }
  return ranges;
}

export function listNameTerms(resident: SearchableResident): NameTerm[] {
  const terms: NameTerm[] = [];
  let offset = 0;
  for (const field of NAME_FIELDS) {
    const name = resident[field];
    if (!name) {
      continue;
    }
    const words = splitWords(name).slice(0, MAX_FIELD_WORD_COUNT);
    for (const [start, end] of listWordRanges(words.length)) {
      const { spelling, text } = joinWords(words.slice(start, end));
      const isWholeField = end - start === words.length;
      terms.push({
        spelling: isWholeField ? name.trim() : spelling,
        text,
        field,
        isWholeField,
        startIndex: offset + start,
        endIndex: offset + end,
      });
    }
    offset += words.length;
  }
  return terms;
}

export function isSurname({ field }: NameTerm): boolean {
  return field === 'lastName';
}

export function hasOverlap(term: NameTerm, otherTerms: NameTerm[]): boolean {
  return otherTerms.some(
    other =>
      term.startIndex < other.endIndex && other.startIndex < term.endIndex,
  );
}
