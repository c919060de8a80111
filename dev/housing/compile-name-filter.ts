import type {
  NameCandidate,
  NameCondition,
  NameField,
  NameFilter,
} from '@foyer/server/housing/housing-adapter';

type NamePredicate = (names: Pick<NameCandidate, NameField>) => boolean;

function createPattern({ operator, value }: NameCondition): string {
  const literal = value.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return {
    equals: `^${literal}$`,
    startsWith: `^${literal}`,
    endsWith: `${literal}$`,
    contains: literal,
  }[operator];
}

/** One regular expression per field evaluates hundreds of `conditions` in one pass. */
function compileAlternatives(conditions: NameCondition[]): NamePredicate[] {
  const fields = new Set(conditions.map(({ field }) => field));
  return [...fields].map(field => {
    const patterns = conditions
      .filter(condition => condition.field === field)
      .map(createPattern);
    const expression = new RegExp(patterns.join('|'), 'i');
    return names => expression.test(names[field] ?? '');
  });
}

/** Evaluates `filter` as a case-insensitive, accent-sensitive SQL collation does. */
export function compileNameFilter(filter: NameFilter): NamePredicate {
  if ('and' in filter) {
    const predicates = filter.and.map(compileNameFilter);
    return names => predicates.every(predicate => predicate(names));
  }
  const operands = 'or' in filter ? filter.or : [filter];
  const predicates = [
    ...compileAlternatives(operands.filter(operand => 'field' in operand)),
    ...operands.filter(operand => !('field' in operand)).map(compileNameFilter),
  ];
  return names => predicates.some(predicate => predicate(names));
}
