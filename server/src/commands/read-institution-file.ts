import { readFile } from 'node:fs/promises';
import { describeIssues } from '../describe-issues';
import {
  institutionFileSchema,
  type InstitutionFile,
} from '../institutions/institution-file';

// Strips the byte order mark that Windows editors write.
const textDecoder = new TextDecoder('utf-8', { fatal: true });

async function readJsonFile(path: string): Promise<unknown> {
  const bytes = await readFile(path);
  try {
    return JSON.parse(textDecoder.decode(bytes));
  } catch (cause) {
    throw new Error(`${path} must be JSON saved as UTF-8`, { cause });
  }
}

export async function readInstitutionFile(
  path: string,
): Promise<InstitutionFile> {
  const result = institutionFileSchema.safeParse(await readJsonFile(path));
  if (!result.success) {
    throw new Error(`${path} is invalid:\n${describeIssues(result.error)}`);
  }
  return result.data;
}
