import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../../../ports/KeepAwake';

/** Both calls reject on Android once the activity is destroyed, when there is no screen to keep on. */
const ignoreError = () => undefined;

export function createKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      const tag = `lock-${++lockCount}`;
      const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    },
  };
}
