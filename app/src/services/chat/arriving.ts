// The reply that is streaming in. It stays out of the store, which saves and syncs only whole replies.

export interface Arriving {
  questionId: string;
  text: string;
}

let arriving: Arriving | undefined;
const listeners = new Set<() => void>();

export const getArriving = () => arriving;

export function setArriving(next: Arriving | undefined) {
  arriving = next;
  for (const listener of listeners) listener();
}

export function subscribeToArriving(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
