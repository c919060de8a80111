import type { ResidentStatus } from '@foyer/core';
import { z } from 'zod';
import { textSchema } from './field-schemas';

type EntryStatus = ResidentStatus | 'Erased';

/** The name and number of each `EntryStatusEnum` value that is not Unknown. */
const ENTRY_STATUSES: [string, number, EntryStatus][] = [
  ['InRoom', 5, 'Current'],
  ['OccupantInRoom', 22, 'Current'],
  ['Tentative', 1, 'Tentative'],
  ['Reserved', 2, 'Tentative'],
  ['Held', 3, 'Tentative'],
  ['Occupant', 20, 'Tentative'],
  ['Cancelled', 70, 'Cancelled'],
  ['History', 10, 'CheckedOut'],
  ['OccupantHistory', 21, 'CheckedOut'],
  ['Alumni', 110, 'CheckedOut'],
  ['Erased', 75, 'Erased'],
];

const statusesByValue = new Map(
  ENTRY_STATUSES.flatMap(([name, number, status]) => [
    [name, status],
    [String(number), status],
  ]),
);

function mapEntryStatus(value: string): EntryStatus {
  return statusesByValue.get(value.replaceAll(' ', '')) ?? 'Unknown';
}

/** Accepts `InRoom`, `In Room`, `5` and `"5"`. */
export const entryStatusSchema = z
  .union([textSchema, z.int().transform(String)])
  .transform(value => (value ? mapEntryStatus(value) : undefined));
