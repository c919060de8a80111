import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILES } from './openapi/openapi-files';

for (const { url, document } of OPENAPI_FILES) {
  await writeFile(url, JSON.stringify(document));
}
