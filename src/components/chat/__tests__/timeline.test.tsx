import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { signInTestUser } from "@/testing/accounts";
import { buildMessage } from "@/testing/builders/chat";
import { buildAuthor } from "@/testing/builders/moderation";
import { fakeSocket } from "@/testing/fakeSocket";
import { pressButton } from "@/testing/interactions";
import { API_URL, mockRoute, mockServer } from "@/testing/mockServer";
import {
  emitServerEvent,
  emitStateEvent,
  getEmittedPayloads,
  mockHistory,
  openLounge,
  reconnectSocket,
} from "./chatScreens";

/** Only a message's row reads its text, so `readText` is called once for each render of the row. */
function buildObservedMessage(minute) {
  const readText = jest.fn(() => `Message ${minute}`);
  return {
    message: Object.defineProperty(buildMessage(minute), "text", { get: readText }),
    readText,
  };
}

function scrollTo(offset) {
  fireEvent.scroll(screen.getByLabelText("Conversation"), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
}

test("a new message renders only its own row", async () => {
  const [first, second, third] = [1, 2, 3].map(buildObservedMessage);
  await openLounge();
  await emitServerEvent("message:new", { messages: [first.message, second.message] });
  first.readText.mockClear();
  second.readText.mockClear();

  await emitServerEvent("message:new", { messages: [third.message] });

  expect(third.readText).toHaveBeenCalledTimes(1);
  expect(first.readText).not.toHaveBeenCalled();
  expect(second.readText).not.toHaveBeenCalled();
});

test("a message of another room is ignored", async () => {
  await openLounge();

  await emitServerEvent("message:new", { room_id: "other", messages: [buildMessage(1)] });

  expect(screen.getByText("No messages yet")).toBeOnTheScreen();
});

test("a hidden message disappears", async () => {
  await openLounge([buildMessage(1), buildMessage(2)]);

  await emitStateEvent({ removed_ids: ["message-1"] });

  expect(screen.getAllByText(/^Message \d/)).toHaveLength(1);
});

test("a deleted account's message reads 'deleted'", async () => {
  await openLounge([buildMessage(1)]);

  await emitStateEvent({ deleted_author_ids: [buildAuthor().id] });

  expect(screen.getByText("deleted")).toBeOnTheScreen();
  expect(screen.queryByText(/Message 1|府城路人/)).toBeNull();
});

test("a blocked author's loaded messages are not shown", async () => {
  await signInTestUser();
  mockRoute("get", "/blocks", [buildAuthor()]);

  await openLounge([buildMessage(1)]);

  expect(screen.getByText("No messages yet")).toBeOnTheScreen();
});

test("Report is an accessibility action", async () => {
  await signInTestUser();
  await openLounge([buildMessage(1)]);

  fireEvent(screen.getByText("Message 1"), "accessibilityAction", {
    nativeEvent: { actionName: "report" },
  });

  expect(screen.getByText("Why are you reporting this message?")).toBeOnTheScreen();
});

test("a reconnect joins again and loads what was missed", async () => {
  await openLounge([buildMessage(1), buildMessage(2)]);
  mockHistory([buildMessage(1), buildMessage(3)]);

  reconnectSocket();

  expect(await screen.findByText("Message 3")).toBeOnTheScreen();
  expect(screen.queryByText("Message 2")).toBeNull();
  expect(getEmittedPayloads("room:join")).toHaveLength(2);
});

test("a message that arrives during a reload survives it", async () => {
  await openLounge();
  mockServer.use(
    http.get(`${API_URL}/chat/rooms/lounge/messages`, () => {
      fakeSocket.emit("message:new", { room_id: "lounge", messages: [buildMessage(2)] });
      return HttpResponse.json({ items: [buildMessage(1)], next_cursor: null });
    }),
  );

  reconnectSocket();

  await screen.findByText("Message 1");
  expect(screen.getByText("Message 2")).toBeOnTheScreen();
});

test("a join that times out is repeated", async () => {
  await openLounge();
  fakeSocket.emitWithAck.mockClear().mockRejectedValueOnce(new Error("timeout"));

  reconnectSocket();

  await waitFor(() => expect(getEmittedPayloads("room:join")).toHaveLength(2));
});

test("closing the screen leaves the room", async () => {
  await openLounge();

  screen.unmount();

  expect(getEmittedPayloads("room:leave")).toEqual([{ room_id: "lounge" }]);
});

test("earlier messages load with the cursor", async () => {
  await openLounge([buildMessage(2)], { cursor: "cursor-2" });
  const requests = mockHistory([buildMessage(1)]);

  await pressButton("Earlier messages");

  expect(await screen.findByText("Message 1")).toBeOnTheScreen();
  expect(requests[0].url).toContain("cursor=cursor-2");
});

test("messages that arrive while scrolled up are counted until the end is reached", async () => {
  await openLounge([buildMessage(1)]);
  scrollTo(1400);
  scrollTo(0);

  await emitServerEvent("message:new", { messages: [buildMessage(2), buildMessage(3)] });
  expect(screen.getByRole("button", { name: "2 new messages" })).toBeOnTheScreen();

  scrollTo(1400);
  expect(screen.queryByRole("button", { name: "2 new messages" })).toBeNull();
});
