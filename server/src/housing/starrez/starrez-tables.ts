import { z } from 'zod';
import { entryStatusSchema } from './entry-status';
import {
  dateSchema,
  flagSchema,
  numberTextSchema,
  optionalDateSchema,
  textSchema,
} from './field-schemas';

/** An allowlist: only `fields` are requested, and `rowsSchema` strips any other. */
export interface Table<Row = unknown> {
  name: string;
  idField: string;
  fields: string[];
  rowsSchema: z.ZodType<Row[]>;
}

export type TableRow<Source> = Source extends Table<infer Row> ? Row : never;

function defineTable<Shape extends z.ZodRawShape>(name: string, shape: Shape) {
  return {
    name,
    idField: `${name}ID`,
    fields: Object.keys(shape),
    rowsSchema: z.array(z.object(shape)),
  };
}

const entryNameShape = {
  EntryID: z.int(),
  NameFirst: textSchema,
  NamePreferred: textSchema,
  NameLast: textSchema,
  EntryStatusEnum: entryStatusSchema,
  Testing: flagSchema,
};

export const entryNameTable = defineTable('Entry', entryNameShape);

export const entryTable = defineTable('Entry', {
  ...entryNameShape,
  ID1: numberTextSchema,
  ID2: numberTextSchema,
  ID3: numberTextSchema,
  ID4: numberTextSchema,
  ID5: numberTextSchema,
  DOB: optionalDateSchema,
  DirectoryFlagPrivacy: flagSchema,
});

export const bookingTable = defineTable('Booking', {
  EntryID: z.int(),
  RoomSpaceID: z.int(),
  RoomLocationID: z.int(),
  EntryStatusEnum: entryStatusSchema,
  CheckInDate: dateSchema,
  CheckOutDate: dateSchema,
});

export const bedTable = defineTable('RoomSpace', {
  RoomSpaceID: z.int(),
  RoomBaseID: z.int(),
  Description: textSchema,
});

export const roomTable = defineTable('RoomBase', {
  RoomBaseID: z.int(),
  Description: z.string(),
});

export const buildingTable = defineTable('RoomLocation', {
  RoomLocationID: z.int(),
  Description: z.string(),
  NonResidential: flagSchema,
});
