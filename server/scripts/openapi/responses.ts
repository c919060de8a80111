import type { ZodType } from 'zod';

export function describeJson(description: string, schema: ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

export const photoResponse = {
  description: 'A JPEG, PNG, WebP, GIF or BMP image.',
  content: { 'image/*': {} },
};
