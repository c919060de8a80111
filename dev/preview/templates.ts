import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

export const templates = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
});
