import { useSyncExternalStore } from 'react';
import { z } from 'zod';

/**
 * The simulated phone. Each field is a sessionStorage key that the preview
 * controls write from the parent page.
 */
const deviceStateSchema = z.object({
  network: z.enum(['online', 'offline']).catch('online'),
  camera: z.enum(['cards', 'webcam', 'failing']).catch('cards'),
  cameraPermission: z
    .enum(['undetermined', 'granted', 'denied'])
    .catch('undetermined'),
  /** The image in front of the `cards` camera; empty for none. */
  cardUrl: z.string().catch(''),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export function getDeviceState(): DeviceState {
  return deviceStateSchema.parse({ ...sessionStorage });
}

export function setDeviceState(changes: Partial<DeviceState>) {
  Object.assign(sessionStorage, changes);
  // The browser sends this event only to the other documents of the tab.
  window.dispatchEvent(new StorageEvent('storage'));
}

function subscribeToDeviceState(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function useDeviceState<Key extends keyof DeviceState>(key: Key) {
  return useSyncExternalStore(
    subscribeToDeviceState,
    () => getDeviceState()[key],
  );
}
