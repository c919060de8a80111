import { HttpError } from '../http-error';
import {
  assertLookupAllowed,
  canReadResident,
  type StaffRights,
} from '../staff-rights';
import type { StarRezBehavior } from './behavior';
import { listConditions } from './compile-criteria';
import type { Criteria, SelectRequest } from './parse-select-body';
import { isIdField, type Row, type Table } from './table';

interface SelectContext {
  rights: StaffRights;
  behavior: StarRezBehavior;
}

function assertFieldsExist(table: Table, fields: string[]) {
  const unknownField = fields.find(field => !table.fields.includes(field));
  if (unknownField) {
    throw new HttpError(400, `${table.name} has no field ${unknownField}`);
  }
}

function findReadableRows(
  table: Table,
  criteria: Criteria,
  { rights, behavior }: SelectContext,
): Row[] {
  const rows = table.findRows(criteria);
  const isLookup =
    table.name === 'Entry' &&
    listConditions(criteria).some(({ field }) => isIdField(field));
  if (isLookup && behavior.restrictedRow === 'forbidden') {
    const residents = rows.flatMap(row => row.resident ?? []);
    assertLookupAllowed(rights, residents);
  }
  return rows.filter(
    ({ resident }) => !resident || canReadResident(rights, resident),
  );
}

/** Returns the values that replace the unreadable ones among `fields`. */
function getRedactions(fields: string[], { rights, behavior }: SelectContext) {
  if (
    !fields.includes('DOB') ||
    rights.permissions.includes('dateOfBirth:read')
  ) {
    return {};
  }
  switch (behavior.unreadableField) {
    case 'omitted':
      return { DOB: undefined };
    case 'empty':
      return { DOB: '' };
    case 'masked':
      return { DOB: '********' };
    case 'returned':
      return {};
    case 'badRequest':
      throw new HttpError(400, 'Entry has no field DOB');
    case 'forbidden':
      throw new HttpError(403, 'Access to the field DOB is denied');
  }
}

export function runSelect(
  table: Table,
  request: SelectRequest,
  context: SelectContext,
): object[] {
  const { criteria, orderBy, offset, pageSize } = request;
  const fields =
    request.fields && context.behavior.fieldsOption === 'honored'
      ? request.fields
      : table.fields;
  const filterFields = listConditions(criteria).map(({ field }) => field);
  assertFieldsExist(table, [...fields, ...filterFields]);
  const redactions = getRedactions(fields, context);
  const rows = findReadableRows(table, criteria, context);
  if (orderBy) {
    rows.sort(
      (left, right) =>
        Number(left.values[orderBy]) - Number(right.values[orderBy]),
    );
  }
  return rows.slice(offset, offset + pageSize).map(({ values }) => ({
    ...Object.fromEntries(fields.map(field => [field, values[field]])),
    ...redactions,
  }));
}
