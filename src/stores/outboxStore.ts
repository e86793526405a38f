import type { OutgoingMessage } from "@/types/chat";
import { createAccountScopedStore } from "./accountScopedStore";

/** What the user has written in one room and the server does not have. */
export type Outbox = {
  draft: string;
  messages: OutgoingMessage[];
  /** The error with which the server refused the last send. */
  refusal: unknown;
};

type OutboxState = Record<string, Outbox>;

const EMPTY_OUTBOX: Outbox = { draft: "", messages: [], refusal: null };

/** The outboxes by room id. They outlive a room's screen, but not the account. */
export const useOutboxStore = createAccountScopedStore<Outbox>();

export function selectOutbox(state: OutboxState, roomId: string): Outbox {
  return state[roomId] ?? EMPTY_OUTBOX;
}

export function updateOutbox(roomId: string, update: (outbox: Outbox) => Partial<Outbox>): void {
  useOutboxStore.setState((state) => {
    const outbox = selectOutbox(state, roomId);
    return { [roomId]: { ...outbox, ...update(outbox) } };
  });
}

export function setDraft(roomId: string, draft: string): void {
  updateOutbox(roomId, () => ({ draft, refusal: null }));
}

export function clearRefusal(roomId: string): void {
  updateOutbox(roomId, () => ({ refusal: null }));
}

export function removeOutgoingMessage(roomId: string, messageId: string): void {
  updateOutbox(roomId, ({ messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }));
}
