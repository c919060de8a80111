import type {
  NameCondition,
  NameField,
  NameFilter,
} from '../../housing/housing-adapter';

const NAME_FIELDS: NameField[] = ['firstName', 'preferredName', 'lastName'];

/** Returns alternative filters on `field`, of which one must hold. */
export type FieldFilter = (field: NameField) => NameFilter[];

export function matchValues(
  operator: NameCondition['operator'],
  values: string[],
): FieldFilter {
  const distinctValues = [...new Set(values)];
  return field => distinctValues.map(value => ({ field, operator, value }));
}

export function matchAny(...filters: FieldFilter[]): FieldFilter {
  return field => filters.flatMap(filter => filter(field));
}

export function matchAll(...filters: FieldFilter[]): FieldFilter {
  return field => [{ and: filters.map(filter => ({ or: filter(field) })) }];
}

export function matchLaterWordStart(...prefixes: string[]): FieldFilter {
  const infixes = prefixes.flatMap(prefix => [` ${prefix}`, `-${prefix}`]);
  return matchValues('contains', infixes);
}

export function matchWordStart(...prefixes: string[]): FieldFilter {
  return matchAny(
    matchValues('startsWith', prefixes),
    matchLaterWordStart(...prefixes),
  );
}

export function matchWordEnd(...suffixes: string[]): FieldFilter {
  const infixes = suffixes.flatMap(suffix => [`${suffix} `, `${suffix}-`]);
  return matchAny(
    matchValues('endsWith', suffixes),
    matchValues('contains', infixes),
  );
}

export function applyToNameFields(filter: FieldFilter): NameFilter {
  return { or: NAME_FIELDS.flatMap(filter) };
}
