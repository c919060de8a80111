import { institutionSchema, sessionResponseSchema } from '@foyer/core';
import { z } from 'zod';

/** Increment it, and migrate in `loadState`, when stored values would stop matching these schemas. */
export const SCHEMA_VERSION = 1;

export const THEME_OPTIONS = ['System', 'Light', 'Dark'] as const;
export const RETENTION_OPTIONS = [1, 7, 30] as const;

/** Milliseconds since the Unix epoch. */
const timestampSchema = z.number();

export const sessionSchema = sessionResponseSchema.extend({
  institution: institutionSchema,
  isExpired: z.boolean(),
});

export const settingsSchema = z.object({
  theme: z.enum(THEME_OPTIONS),
  retentionDays: z.literal(RETENTION_OPTIONS),
  assignedBuildingId: z.string().nullable(),
  assignedBuildingName: z.string().nullable(),
  isContinuousScanEnabled: z.boolean(),
});

const pendingJobSchema = z.object({
  createdAt: timestampSchema,
  attempts: z.int().nonnegative(),
  /** Null until the first lookup has failed. */
  nextAttemptAt: timestampSchema.nullable(),
  /** The last run reached the backend and got a 5xx. */
  hasServerFailed: z.boolean().optional(),
});

const scanSchema = z.object({
  id: z.string(),
  institutionId: z.string(),
  kind: z.enum(['ScanLookup', 'NumberSearch']),
  rawValue: z.string(),
  studentNumber: z.string(),
  scannedAt: timestampSchema,
  flagged: z.boolean(),
});

/** A Pending record contains its job, so one write stores or removes both. */
export const scanRecordSchema = z.discriminatedUnion('state', [
  scanSchema.extend({ state: z.literal('Pending'), job: pendingJobSchema }),
  scanSchema.extend({
    state: z.literal('Resolved'),
    matchCount: z.int().positive(),
    /** Absent until the user has chosen one of several matches. */
    entryId: z.string().optional(),
    residentName: z.string().optional(),
  }),
  scanSchema.extend({ state: z.literal('NotFound') }),
  scanSchema.extend({
    state: z.literal('Error'),
    errorKind: z.enum(['forbidden', 'attemptsExhausted']),
  }),
]);

export type Session = z.infer<typeof sessionSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type RetentionDays = Settings['retentionDays'];
export type PendingJob = z.infer<typeof pendingJobSchema>;
export type Scan = z.infer<typeof scanSchema>;
export type ScanRecord = z.infer<typeof scanRecordSchema>;
export type PendingScanRecord = Extract<ScanRecord, { state: 'Pending' }>;
export type ResolvedScanRecord = Extract<ScanRecord, { state: 'Resolved' }>;
export type UnresolvedScanRecord = Exclude<ScanRecord, ResolvedScanRecord>;
