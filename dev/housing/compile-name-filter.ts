import type {
  NameCandidate,
  NameCondition,
  NameField,
  NameFilter,
} from '@foyer/server/housing/housing-adapter';

type NamePredicate = (names: Pick<NameCandidate, NameField>) => boolean;

const NAME_FIELDS: NameField[] = ['firstName', 'preferredName', 'lastName'];

function createPattern({ operator, value }: NameCondition): string {
  const literal = value.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return {
    equals: `^${literal}$`,
    startsWith: `^${literal}`,
    endsWith: `${literal}$`,
    contains: literal,
  }[operator];
}

function isLimitedToField(filter: NameFilter, field: NameField): boolean {
  if ('field' in filter) {
    return filter.field === field;
  }
  const operands = 'and' in filter ? filter.and : filter.or;
  return operands.every(operand => isLimitedToField(operand, field));
}

/** AND becomes a sequence of lookaheads, and OR an alternation. */
function createFieldPattern(filter: NameFilter): string {
  if ('field' in filter) {
    return createPattern(filter);
  }
  if ('or' in filter) {
    return filter.or.map(createFieldPattern).join('|') || '(?!)';
  }
  const lookaheads = filter.and.map(
    operand => `(?=.*(?:${createFieldPattern(operand)}))`,
  );
  return `^${lookaheads.join('')}`;
}

/** A filter has hundreds of conditions, so it runs as one expression, once per distinct name. */
function compileFieldFilter(
  filter: NameFilter,
  field: NameField,
): NamePredicate {
  const expression = new RegExp(createFieldPattern(filter), 'is');
  const resultsByName = new Map<string, boolean>();
  return ({ [field]: name = '' }) => {
    let isMatch = resultsByName.get(name);
    if (isMatch === undefined) {
      isMatch = expression.test(name.normalize('NFC'));
      resultsByName.set(name, isMatch);
    }
    return isMatch;
  };
}

/** Evaluates `filter` as a case-insensitive, accent-sensitive SQL collation does. */
export function compileNameFilter(filter: NameFilter): NamePredicate {
  if ('and' in filter) {
    const predicates = filter.and.map(compileNameFilter);
    return names => predicates.every(predicate => predicate(names));
  }
  const operands = 'or' in filter ? filter.or : [filter];
  const listOperands = (field?: NameField) =>
    operands.filter(
      operand =>
        NAME_FIELDS.find(other => isLimitedToField(operand, other)) === field,
    );
  const predicates = [
    ...NAME_FIELDS.map(field =>
      compileFieldFilter({ or: listOperands(field) }, field),
    ),
    ...listOperands(undefined).map(compileNameFilter),
  ];
  return names => predicates.some(predicate => predicate(names));
}
