import type { AppMessage } from '../appMessages';

/** Delivers each `AppMessage` to the fake platform services that subscribe to its type. */
export function createAppChannel() {
  const listeners = new Set<(message: AppMessage) => void>();
  return {
    sendMessage(message: AppMessage): void {
      listeners.forEach((listener) => listener(message));
    },
    /** Returns the function that removes `listener`. */
    addListener<Type extends AppMessage['type']>(
      type: Type,
      listener: (message: Extract<AppMessage, { type: Type }>) => void,
    ): () => void {
      function filterMessage(message: AppMessage): void {
        if (message.type === type) listener(message as Extract<AppMessage, { type: Type }>);
      }
      listeners.add(filterMessage);
      return () => void listeners.delete(filterMessage);
    },
  };
}

export type AppChannel = ReturnType<typeof createAppChannel>;
