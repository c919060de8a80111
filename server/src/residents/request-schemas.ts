import { MAX_STUDENT_NUMBER_LENGTH, photoSizeSchema } from '@foyer/core';
import { z } from 'zod';
import { idSchema } from '../housing/parameter-schemas';

export const idParamsSchema = z.object({ id: idSchema });

export const numberQuerySchema = z.object({
  studentNumber: z
    .string()
    .max(MAX_STUDENT_NUMBER_LENGTH)
    .regex(/^\d+$/, 'Must contain only digits'),
});

export const photoQuerySchema = z.object({
  size: photoSizeSchema.default('full'),
});
