import {AppState} from 'react-native';

const MINUTE_MS = 60_000;

/** Calls `listener` at the start of each minute and on foreground. */
export function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      handleTick();
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
