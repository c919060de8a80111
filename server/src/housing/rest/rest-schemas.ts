import {
  calendarDateSchema,
  PERMISSIONS,
  photoSizeSchema,
  residentStatusSchema,
} from '@foyer/core';
import { z } from 'zod';
import { MAX_PAGE_SIZE, type NameFilter } from '../housing-adapter';
import { idSchema } from '../parameter-schemas';

export const pageQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(MAX_PAGE_SIZE),
});

export const numberQuerySchema = pageQuerySchema.extend({
  studentNumber: z
    .string()
    .min(1)
    .describe('Matches a student number or a card number exactly.'),
});

export const photoQuerySchema = z.object({ size: photoSizeSchema });

export const batchRequestSchema = z.object({
  entryIds: z.array(idSchema).min(1),
});

const nameFilterSchema: z.ZodType<NameFilter> = z
  .union([
    z.strictObject({
      field: z.enum(['firstName', 'preferredName', 'lastName']),
      operator: z.enum(['equals', 'startsWith', 'endsWith', 'contains']),
      value: z.string().describe('Literal text, compared case-insensitively.'),
    }),
    z.strictObject({
      get and() {
        return z.array(nameFilterSchema);
      },
    }),
    z.strictObject({
      get or() {
        return z.array(nameFilterSchema);
      },
    }),
  ])
  .meta({ id: 'NameFilter' });

export const searchRequestSchema = z.object({ filter: nameFilterSchema });

export const permissionsResponseSchema = z.object({
  permissions: z
    .array(z.string())
    .describe(`Any of ${PERMISSIONS.join(', ')}. Other values are ignored.`),
});

// A withheld or unset field may be absent, null or an empty string.
const optionalTextSchema = z.string().nullish();
const optionalDateSchema = calendarDateSchema.or(z.literal('')).nullish();

const statusSchema = optionalTextSchema.describe(
  `One of ${residentStatusSchema.options.join(', ')}. Any other value is read as Unknown.`,
);

const assignmentSchema = z.object({
  buildingId: idSchema,
  buildingName: z.string(),
  roomId: idSchema,
  roomName: z.string(),
  bed: optionalTextSchema,
  startDate: calendarDateSchema,
  endDate: optionalDateSchema,
  status: statusSchema,
});

const nameCandidateSchema = z.object({
  entryId: idSchema,
  firstName: optionalTextSchema,
  preferredName: optionalTextSchema,
  lastName: optionalTextSchema,
  status: statusSchema,
});

const residentSchema = nameCandidateSchema
  .extend({
    studentNumber: optionalTextSchema,
    dateOfBirth: optionalDateSchema,
    hasPhoto: z.boolean().nullish(),
    isConfidential: z.boolean().nullish(),
    assignments: z
      .array(assignmentSchema)
      .nullish()
      .describe('Absent when withheld; empty when the resident has no room.'),
  })
  .meta({ id: 'HousingResident' });

function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    hasMore: z
      .boolean()
      .describe('True when items exist beyond `offset + limit`.'),
  });
}

export const residentPageSchema = createPageSchema(residentSchema);
export const nameCandidatePageSchema = createPageSchema(nameCandidateSchema);
export const buildingPageSchema = createPageSchema(
  z.object({ id: idSchema, name: z.string() }),
);
export const roomPageSchema = createPageSchema(
  z.object({ id: idSchema, buildingId: idSchema, name: z.string() }),
);

export type RestAssignment = z.infer<typeof assignmentSchema>;
export type RestNameCandidate = z.infer<typeof nameCandidateSchema>;
export type RestResident = z.infer<typeof residentSchema>;
