import { z } from 'zod';

/** An ID is safe as a path segment: it has no slash and no leading dot. */
export const idSchema = z.string().regex(/^[\w-][\w.:@~-]{0,127}$/);
