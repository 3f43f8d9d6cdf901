import type { Notifier, NotifierMessage } from '../mobile/src/adapters/notifier';

export interface FakeNotifier extends Notifier {
  /** Delivers a test message. Like a real one, it is lost while no session is registered. */
  emitMessage(message: NotifierMessage): void;
}

export function createFakeNotifier(): FakeNotifier {
  const listeners = new Set<(message: NotifierMessage) => void>();
  let registrationCount = 0;
  return {
    register() {
      registrationCount += 1;
      return () => void (registrationCount -= 1);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitMessage(message) {
      if (registrationCount > 0) listeners.forEach((listener) => listener(message));
    },
  };
}
