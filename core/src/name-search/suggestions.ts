import { joinWords } from './fold-text';
import { isApproximate, type NameMatch } from './match-name';

const MAX_SUGGESTION_COUNT = 5;

/**
 * Returns the "Did you mean" queries: for each variant or fuzzy match among
 * the ranked `matches`, the matched names in the resident's own spelling.
 */
export function createSuggestions(matches: NameMatch[]): string[] {
  const spellingsByText = new Map<string, string>();
  for (const { tier, terms } of matches) {
    if (isApproximate(tier)) {
      const { text, spelling } = joinWords(terms);
      spellingsByText.set(text, spellingsByText.get(text) ?? spelling);
    }
  }
  return [...spellingsByText.values()].slice(0, MAX_SUGGESTION_COUNT);
}
