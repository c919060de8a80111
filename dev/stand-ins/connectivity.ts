import type { Connectivity } from '../../src/platform/app-dependencies';
import { getDeviceState } from './device-state';

function isConnected(): boolean {
  return navigator.onLine && getDeviceState().network === 'online';
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    let reportedState: boolean | undefined;
    function reportChange() {
      if (reportedState !== isConnected()) {
        reportedState = isConnected();
        listener(reportedState);
      }
    }

    const subscription = new AbortController();
    for (const eventType of ['online', 'offline', 'storage']) {
      window.addEventListener(eventType, reportChange, {
        signal: subscription.signal,
      });
    }
    reportChange();
    return () => subscription.abort();
  },
};
