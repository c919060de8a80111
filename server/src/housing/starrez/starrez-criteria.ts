import type { NameCondition, NameField, NameFilter } from '../housing-adapter';
import {
  isIntegerField,
  type NumberField,
  type StarRezConfig,
} from '../housing-config';
import { HousingError } from '../housing-error';
import type { Condition, Criteria } from './select-body';

const MAX_INT32 = 2 ** 31 - 1;

const NAME_FIELDS: Record<NameField, string> = {
  firstName: 'NameFirst',
  preferredName: 'NamePreferred',
  lastName: 'NameLast',
};

const NAME_OPERATORS: Record<NameCondition['operator'], Condition['operator']> =
  {
    equals: undefined,
    startsWith: 'StartsWith',
    endsWith: 'EndsWith',
    contains: 'Contains',
  };

/** Excludes 0, which would match every row where the field is unset. */
function isPositiveInt32(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) > 0 && Number(text) <= MAX_INT32;
}

/** StarRez also executes writes over GET, so only an integer may enter a path. */
export function parseRecordId(id: string): number {
  if (!isPositiveInt32(id)) {
    throw new HousingError(
      'invalid_request',
      'ID must be a positive 32-bit integer',
    );
  }
  return Number(id);
}

/** `ids` must not be empty: the behavior of an empty `In` list is undocumented. */
export function createIdCriteria(field: string, ids: number[]): Criteria {
  return { field, operator: 'In', value: [...new Set(ids)].join(',') };
}

export function createNameCriteria(filter: NameFilter): Criteria {
  if ('and' in filter) {
    return {
      relationship: 'And',
      criteria: filter.and.map(createNameCriteria),
    };
  }
  if ('or' in filter) {
    return { relationship: 'Or', criteria: filter.or.map(createNameCriteria) };
  }
  return {
    field: NAME_FIELDS[filter.field],
    operator: NAME_OPERATORS[filter.operator],
    value: filter.value,
  };
}

function createNumberConditions(
  field: NumberField | undefined,
  value: string,
): Condition[] {
  if (!field) {
    return [];
  }
  if (!isIntegerField(field)) {
    return [{ field, value }];
  }
  return isPositiveInt32(value)
    ? [{ field, value: String(Number(value)) }]
    : [];
}

/** Returns null when no configured field can hold `digits`. */
export function createNumberCriteria(
  { studentNumberField, studentNumberPrefix, cardNumberField }: StarRezConfig,
  digits: string,
): Criteria | null {
  const criteria = [
    ...createNumberConditions(studentNumberField, studentNumberPrefix + digits),
    ...createNumberConditions(cardNumberField, digits),
  ];
  return criteria.length > 0 ? { relationship: 'Or', criteria } : null;
}
