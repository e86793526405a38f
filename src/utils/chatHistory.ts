import type { ChatMessage, MessagePage, MessageStateEvent, RoomHistory } from "@/types/chat";

// Each function keeps the identity of the messages that it does not change, so that their rows
// do not re-render.

export function compareCreationTimes(
  first: { created_at: string },
  second: { created_at: string },
): number {
  return Date.parse(first.created_at) - Date.parse(second.created_at);
}

/** Ignores a known id: a message arrives both as an acknowledgement and as an event. */
export function addMessages(history: RoomHistory, messages: ChatMessage[]): RoomHistory {
  const knownIds = new Set(history.messages.map(({ id }) => id));
  const newMessages = messages.filter(({ id }) => !knownIds.has(id));
  if (newMessages.length === 0) return history;
  return { ...history, messages: [...history.messages, ...newMessages].sort(compareCreationTimes) };
}

export function addOlderPage(history: RoomHistory, page: MessagePage): RoomHistory {
  return { ...addMessages(history, [...page.items].reverse()), olderCursor: page.next_cursor };
}

export function applyStateEvent(history: RoomHistory, event: MessageStateEvent): RoomHistory {
  const changedMessages = new Map(event.messages.map((message) => [message.id, message]));
  const messages = history.messages
    .filter(({ id }) => !event.removed_ids.includes(id))
    .map((message) => changedMessages.get(message.id) ?? message)
    .map((message) => eraseDeletedAuthor(message, event.deleted_author_ids));
  const loadedMessages = event.messages.filter((message) => isInLoadedRange(history, message));
  return addMessages({ ...history, messages }, loadedMessages);
}

/** An older item would appear next to messages that it does not neighbor. */
export function isInLoadedRange(history: RoomHistory, item: { created_at: string }): boolean {
  const oldestMessage = history.messages[0];
  return !history.olderCursor || !oldestMessage || compareCreationTimes(item, oldestMessage) >= 0;
}

export function keepNewestMessages(history: RoomHistory, count: number): RoomHistory {
  const messages = history.messages.slice(-count);
  if (!messages[0] || messages.length === history.messages.length) return history;
  return { messages, olderCursor: messages[0].cursor };
}

function eraseDeletedAuthor(message: ChatMessage, deletedAuthorIds: string[]): ChatMessage {
  const isDeleted = message.author !== null && deletedAuthorIds.includes(message.author.id);
  return isDeleted ? { ...message, author: null, text: null } : message;
}
