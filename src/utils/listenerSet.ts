export function createListenerSet<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    /** Returns a function that unsubscribes. */
    subscribe(listener: (event: Event) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
  };
}
