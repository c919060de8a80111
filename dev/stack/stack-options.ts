import type { RequestListener } from 'node:http';
import type { AppOptions } from '@foyer/server/create-app';
import type { InstitutionId } from '../institutions';
import type { Campus } from '../seed/campus';

export interface StackOptions {
  /** Defaults to a temporary database, which `stop` drops. */
  databaseUrl?: string;
  /** The backend's port; the identity providers follow it. Defaults to ephemeral ports. */
  basePort?: number;
  /** Opens the backend and the sign-in pages to the network under this hostname. */
  devHost?: string;
  /** Replaces an institution's seeded data. */
  campuses?: Partial<Record<InstitutionId, Campus>>;
  backendOptions?: Partial<AppOptions>;
  wrapBackend?(backend: RequestListener): RequestListener;
  wrapSimulator?(
    simulator: RequestListener,
    institutionId: InstitutionId,
  ): RequestListener;
}

export type Cleanup = () => Promise<void>;

export interface StackContext extends StackOptions {
  /** Run in reverse order when the stack stops. */
  cleanups: Cleanup[];
}

/** Returns the listening port and address of a server that the phone connects to. */
export function getPublicBinding(
  { basePort, devHost }: StackOptions,
  portOffset = 0,
) {
  return {
    port: basePort && basePort + portOffset,
    address: devHost ? '0.0.0.0' : undefined,
  };
}
