import { z } from 'zod';

export const buildingSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
});

export const roomSchema = z.object({
  id: z.string().min(1),
  buildingId: z.string().min(1),
  name: z.string(),
});

export type Building = z.infer<typeof buildingSchema>;
export type Room = z.infer<typeof roomSchema>;
