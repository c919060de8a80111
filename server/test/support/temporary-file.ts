import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';

/** Returns the path of a file that is deleted when the test ends. */
export async function writeTemporaryFile(
  context: TestContext,
  content: string | Buffer,
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'foyer-'));
  context.after(() => rm(directory, { recursive: true }));
  const path = join(directory, 'institution.json');
  await writeFile(path, content);
  return path;
}
