import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Conversation } from "@/components/chat/Conversation";
import { queryClient } from "@/services/queryClient";
import { TEST_USER_ID } from "@/testing/accounts";
import { buildMessage } from "@/testing/builders/chat";
import { buildAuthor } from "@/testing/builders/moderation";
import { fakeSocket } from "@/testing/fakeSocket";
import { pressButton } from "@/testing/interactions";
import { mockRoute } from "@/testing/mockServer";
import { createWrapper } from "@/testing/render";

const NOW = new Date("2026-09-12T19:42:00+08:00");

export function buildQuota(remainingCount) {
  return { remaining_count: remainingCount, resets_at: "2026-09-13T00:00:00+08:00" };
}

export function buildOwnMessage({ id, text }, overrides = {}) {
  return buildMessage(42, { id, text, author: buildAuthor({ id: TEST_USER_ID }), ...overrides });
}

/** `messages` is oldest first. */
export function mockHistory(messages, { roomId = "lounge", cursor = null } = {}) {
  const page = { items: [...messages].reverse(), next_cursor: cursor };
  return mockRoute("get", `/chat/rooms/${roomId}/messages`, page);
}

/** Renders `element` in a navigator at 19:42, with a connected socket, and awaits its requests. */
export async function renderChat(element, initialUrl = "/") {
  jest.useFakeTimers({ now: NOW });
  fakeSocket.connect();
  const routes = { index: () => element, "[...path]": () => null };
  renderRouter(routes, { initialUrl, wrapper: createWrapper() });
  await waitForRequests();
}

export async function openLounge(messages = [], historyOptions = {}) {
  mockHistory(messages, historyOptions);
  await renderChat(<Conversation isActive roomId="lounge" />);
}

export async function waitForRequests() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function emitServerEvent(event, payload) {
  act(() => fakeSocket.emit(event, { room_id: "lounge", ...payload }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export function emitStateEvent(changes) {
  const noChanges = { messages: [], removed_ids: [], deleted_author_ids: [] };
  return emitServerEvent("message:state", { ...noChanges, ...changes });
}

export function reconnectSocket() {
  act(() => void fakeSocket.disconnect().connect());
}

export function getComposer() {
  return screen.getByLabelText("Message");
}

export async function sendText(text) {
  fireEvent.changeText(getComposer(), text);
  await pressButton("Send");
}

export function getEmittedPayloads(event) {
  const { calls } = fakeSocket.emitWithAck.mock;
  return calls.filter(([name]) => name === event).map(([, payload]) => payload);
}
