import { z } from 'zod';
import { calendarDateSchema } from './calendar-date';

export const residentStatusSchema = z.enum([
  'Current',
  'Tentative',
  'Cancelled',
  'CheckedOut',
  'Unknown',
]);

export const roomAssignmentSchema = z.object({
  buildingId: z.string().min(1),
  buildingName: z.string(),
  roomId: z.string().min(1),
  roomName: z.string(),
  bed: z.string().nullish(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema.nullish(),
  /** The room is reserved but not checked in to, whatever the resident's own status. */
  isTentative: z.boolean().optional(),
});

/** Every field except `entryId` is absent when the user may not read it. */
export const residentSchema = z.object({
  entryId: z.string().min(1),
  studentNumber: z.string().optional(),
  firstName: z.string().optional(),
  preferredName: z.string().optional(),
  lastName: z.string().optional(),
  dateOfBirth: calendarDateSchema.optional(),
  photoUrl: z.string().optional(),
  status: residentStatusSchema.optional().catch('Unknown'),
  /** Absent means "not permitted"; an empty array means "no room". */
  assignments: z.array(roomAssignmentSchema).optional(),
  isConfidential: z.boolean().optional(),
});

export const photoSizeSchema = z.enum(['thumbnail', 'full']);

export type PhotoSize = z.infer<typeof photoSizeSchema>;
export type ResidentStatus = z.infer<typeof residentStatusSchema>;
export type RoomAssignment = z.infer<typeof roomAssignmentSchema>;
export type Resident = z.infer<typeof residentSchema>;
