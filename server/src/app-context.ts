import type { Database } from './database/database';

/** Below the app's 10 s timeout, so that it receives the 504. */
export const DEFAULT_UPSTREAM_TIMEOUT_MS = 8000;

export interface AppContext {
  database: Database;
  /** An origin without a trailing slash. */
  publicUrl: string;
  /** The one deadline for all upstream calls of a request. */
  upstreamTimeoutMs: number;
}
