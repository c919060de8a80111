import { useEffect } from 'react';
import { useDependencies } from './use-dependencies';

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | undefined) {
  const { announceMessage } = useDependencies();
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [announceMessage, message]);
}
