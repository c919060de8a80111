import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function setKeepAwake(isEnabled: boolean): void {
  void (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake());
}
