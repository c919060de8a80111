import { createContext, useContext } from 'react';
import type { Session } from '../services/storage/stored-schemas';

export const SessionContext = createContext<Session | null>(null);

/** For signed-in screens. The session may be expired. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionContext ancestor');
  }
  return session;
}
