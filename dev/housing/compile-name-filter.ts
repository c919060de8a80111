import type {
  NameCandidate,
  NameCondition,
  NameField,
  NameFilter,
} from '@foyer/server/housing/housing-adapter';

type NamePredicate = (names: Pick<NameCandidate, NameField>) => boolean;

const ANCHORS = {
  equals: ['^', '$'],
  startsWith: ['^', ''],
  endsWith: ['', '$'],
  contains: ['', ''],
};

function escapePattern(value: string): string {
  return value.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** One regular expression per field and operator evaluates hundreds of `conditions` at once. */
function compileAlternatives(conditions: NameCondition[]): NamePredicate[] {
  const [first] = conditions;
  if (!first) {
    return [];
  }
  const { field, operator } = first;
  const isInGroup = (condition: NameCondition) =>
    condition.field === field && condition.operator === operator;
  const values = conditions
    .filter(isInGroup)
    .map(({ value }) => escapePattern(value));
  const [start, end] = ANCHORS[operator];
  const expression = new RegExp(`${start}(?:${values.join('|')})${end}`, 'i');
  return [
    ({ [field]: name }) => name !== undefined && expression.test(name),
    ...compileAlternatives(
      conditions.filter(condition => !isInGroup(condition)),
    ),
  ];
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
