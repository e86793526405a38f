import { notifyManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { QUOTA_QUERY_KEY, ROOM_SCHEDULE_QUERY_KEY, THREADS_QUERY_KEY } from "@/constants/chat";
import { refreshCurrentUser } from "@/services/accountService";
import { isTransientError } from "@/services/apiError";
import { queryClient } from "@/services/queryClient";
import { emitSocketEvent } from "@/services/socketClient";
import { getCurrentUser } from "@/stores/authStore";
import {
  type Outbox,
  removeOutgoingMessage,
  selectOutbox,
  updateOutbox,
  useOutboxStore,
} from "@/stores/outboxStore";
import type { OutgoingMessage } from "@/types/chat";
import { addMessages } from "@/utils/chatHistory";
import { updateHistory } from "./roomHistory";

/** Moves the draft from the composer to the timeline at once, and then sends it. */
export async function sendDraft(roomId: string): Promise<void> {
  const text = selectOutbox(useOutboxStore.getState(), roomId).draft.trim();
  // The second press of a double tap can arrive before the button is disabled.
  if (text === "") return;
  const message = { id: randomUUID(), text, hasFailed: false };
  updateOutbox(roomId, ({ messages }) => ({
    draft: "",
    refusal: null,
    messages: [...messages, message],
  }));
  await emitMessage(roomId, message);
}

/** Repeats the id, so the server stores the message once even if the first attempt reached it. */
export function retryMessage(roomId: string, message: OutgoingMessage): Promise<void> {
  updateOutbox(roomId, (outbox) => ({
    refusal: null,
    messages: replaceMessage(outbox, { ...message, hasFailed: false }),
  }));
  return emitMessage(roomId, message);
}

async function emitMessage(roomId: string, message: OutgoingMessage): Promise<void> {
  const { id, text } = message;
  try {
    const receipt = await emitSocketEvent("message:send", { id, room_id: roomId, text });
    if (receipt.message.author?.id !== getCurrentUser()?.id) return;
    updateHistory(roomId, (history) => addMessages(history, [receipt.message]));
    queryClient.setQueryData(QUOTA_QUERY_KEY, receipt.quota);
    // Query observers update on the next tick. Removing the message sooner would blink its row.
    notifyManager.schedule(() => removeOutgoingMessage(roomId, id));
  } catch (error) {
    updateOutbox(roomId, (outbox) => applyFailure(outbox, message, error));
    if (!isTransientError(error)) await reloadRestrictions();
  }
}

/** Refused text returns to the composer. If that holds a newer draft, it stays as a failed row. */
function applyFailure(outbox: Outbox, message: OutgoingMessage, error: unknown): Partial<Outbox> {
  const otherMessages = outbox.messages.filter(({ id }) => id !== message.id);
  // The message was delivered without an acknowledgement, or its account has signed out.
  if (otherMessages.length === outbox.messages.length) return {};

  const refusal = isTransientError(error) ? null : error;
  if (refusal && outbox.draft === "") {
    return { refusal, draft: message.text, messages: otherMessages };
  }
  return { refusal, messages: replaceMessage(outbox, { ...message, hasFailed: true }) };
}

function replaceMessage({ messages }: Outbox, replacement: OutgoingMessage): OutgoingMessage[] {
  return messages.map((message) => (message.id === replacement.id ? replacement : message));
}

/** A refusal means that the composer was enabled by outdated data. */
async function reloadRestrictions(): Promise<void> {
  const queryKeys = [QUOTA_QUERY_KEY, ROOM_SCHEDULE_QUERY_KEY, THREADS_QUERY_KEY];
  await Promise.allSettled([
    refreshCurrentUser(),
    ...queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  ]);
}
