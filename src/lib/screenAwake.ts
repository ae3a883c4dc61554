import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** A system that refuses only lets the screen dim as usual, which needs no message. */
const ignore = () => {};

export function holdScreenAwake(): () => void {
  const tag = `hold-${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(ignore);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
