import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { OPENAPI_FILES } from '../../scripts/openapi/openapi-files';

for (const { url, document } of OPENAPI_FILES) {
  test(`the ${document.info.title} document matches the schemas`, async () => {
    const publishedDocument = JSON.parse(await readFile(url, 'utf8'));

    assert.equal(
      JSON.stringify(publishedDocument),
      JSON.stringify(document),
      'The document is outdated. Run "npm run openapi -w server".',
    );
  });
}
