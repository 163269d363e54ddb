import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'listening';

export function setKeepAwake(isEnabled: boolean): void {
  const request = isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
  // Android rejects once the activity is destroyed, when there is no screen to keep on.
  request.catch(() => undefined);
}
