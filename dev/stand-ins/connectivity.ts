import type { Connectivity } from '../../src/platform/app-dependencies';
import {
  ResidentApiError,
  type ResidentApi,
} from '../../src/services/api/resident-api';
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

async function rejectRequest(): Promise<never> {
  throw new ResidentApiError('network');
}

/** Makes every method of `residentApi` fail while the Network control is Offline. */
export function addOfflineSwitch(residentApi: ResidentApi): ResidentApi {
  return new Proxy(residentApi, {
    get: (target, method: keyof ResidentApi) =>
      getDeviceState().network === 'offline' ? rejectRequest : target[method],
  });
}
