import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are both one level below the package root.
function resolvePackagePath(directoryName: string): string {
  return fileURLToPath(new URL(`../${directoryName}`, import.meta.url));
}

export const MIGRATIONS_DIRECTORY = resolvePackagePath('migrations');
export const STATIC_DIRECTORY = resolvePackagePath('static');
export const VIEWS_DIRECTORY = resolvePackagePath('views');
