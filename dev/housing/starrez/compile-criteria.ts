import type {
  NameCondition,
  NameField,
  NameFilter,
} from '@foyer/server/housing/housing-adapter';
import { compileNameFilter } from '../compile-name-filter';
import { HttpError } from '../http-error';
import type { Condition, Criteria } from './parse-select-body';
import type { Row } from './table';

type RowPredicate = (row: Row) => boolean;

const NAME_FIELDS: Record<string, NameField> = {
  NameFirst: 'firstName',
  NamePreferred: 'preferredName',
  NameLast: 'lastName',
};

const NAME_OPERATORS: Record<string, NameCondition['operator']> = {
  Equals: 'equals',
  StartsWith: 'startsWith',
  EndsWith: 'endsWith',
  Contains: 'contains',
};

export function listConditions(criteria: Criteria): Condition[] {
  return 'operands' in criteria
    ? criteria.operands.flatMap(listConditions)
    : [criteria];
}

/** Returns undefined unless every condition of `criteria` compares a name. */
function convertToNameFilter(criteria: Criteria): NameFilter | undefined {
  if ('field' in criteria) {
    const field = NAME_FIELDS[criteria.field];
    const operator = NAME_OPERATORS[criteria.operator];
    return field && operator && { field, operator, value: criteria.value };
  }
  const operands = criteria.operands.map(convertToNameFilter);
  if (!operands.every(operand => operand !== undefined)) {
    return undefined;
  }
  return criteria.relationship === 'And' ? { and: operands } : { or: operands };
}

function compileCondition({ field, operator, value }: Condition): RowPredicate {
  switch (operator) {
    case 'Equals':
      return row => String(row.values[field]) === value;
    case 'GreaterThanOrEqualTo':
      return row => String(row.values[field]) >= value;
    case 'In': {
      const members = new Set(value.split(','));
      return row => members.has(String(row.values[field]));
    }
    default:
      throw new HttpError(400, `${operator} is not supported on ${field}`);
  }
}

export function compileCriteria(criteria: Criteria): RowPredicate {
  const nameFilter = convertToNameFilter(criteria);
  if (nameFilter) {
    const matchesName = compileNameFilter(nameFilter);
    return row => matchesName(row.resident ?? {});
  }
  if ('field' in criteria) {
    return compileCondition(criteria);
  }
  const predicates = criteria.operands.map(compileCriteria);
  return criteria.relationship === 'And'
    ? row => predicates.every(predicate => predicate(row))
    : row => predicates.some(predicate => predicate(row));
}
