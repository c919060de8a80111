import {
  ResidentApiError,
  type ResidentApi,
} from '../../src/services/api/resident-api';
import { getDeviceState } from './device-state';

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
