import type { CalendarDate } from '@foyer/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../services/format/dates';

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, millisecondsInMinute);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Renders the caller again when the date changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
