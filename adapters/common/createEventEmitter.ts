type EventEmitter<Event> = {
  /** Returns a function that removes `listener`. */
  addListener(listener: (event: Event) => void): () => void;
  emitEvent(event: Event): void;
};

export const createEventEmitter = <Event>(): EventEmitter<Event> => {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  };
};
