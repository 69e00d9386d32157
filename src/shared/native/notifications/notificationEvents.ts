import notifee, {type Event} from 'react-native-notify-kit';

export interface NotificationEvents {
  /** Calls `listener` for foreground and background events. Returns the unsubscribe function. */
  subscribe(listener: (event: Event) => void): () => void;
}

/** The library accepts one background handler, which must be registered while the entry module loads. */
export function createNotificationEvents(): NotificationEvents {
  const listeners = new Set<(event: Event) => void>();

  function emitEvent(event: Event): void {
    listeners.forEach(listener => listener(event));
  }

  notifee.onForegroundEvent(emitEvent);
  notifee.onBackgroundEvent(event => {
    emitEvent(event);
    return Promise.resolve();
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
