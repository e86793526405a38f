import { buildMessage, buildTimelinePlay } from "@/testing/builders/chat";
import { addMessages, applyStateEvent, keepNewestMessages } from "@/utils/chatHistory";
import { buildTimeline } from "@/utils/chatTimeline";

function buildHistory(minutes, olderCursor = null) {
  return { messages: minutes.map((minute) => buildMessage(minute)), olderCursor };
}

function buildItems(history, plays = []) {
  return buildTimeline({ history, plays, outgoingMessages: [], blockedUserIds: new Set() });
}

function getKeys(items) {
  return items.map(({ key }) => key);
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2026-09-12T23:00:00+08:00") }));

test("a late message is inserted by its time", () => {
  expect(addMessages(buildHistory([1, 3]), [buildMessage(2)])).toEqual(buildHistory([1, 2, 3]));
});

test("an approved message is added only within the loaded range", () => {
  const messages = [buildMessage(1), buildMessage(6)];
  const event = { room_id: "lounge", messages, removed_ids: [], deleted_author_ids: [] };

  const history = applyStateEvent(buildHistory([5, 7], "cursor-5"), event);

  expect(history).toEqual(buildHistory([5, 6, 7], "cursor-5"));
});

test("trimming moves the cursor to the oldest remaining message", () => {
  expect(keepNewestMessages(buildHistory([1, 2, 3]), 2)).toEqual(buildHistory([2, 3], "cursor-2"));
});

test("plays are ordered among the messages, within the loaded range", () => {
  const items = buildItems(buildHistory([5, 7], "cursor-5"), [1, 6].map(buildTimelinePlay));

  expect(getKeys(items)).toEqual(["message-5", "play-6", "message-7"]);
});

test("a date precedes each Taipei day", () => {
  const messages = [
    buildMessage(1, { created_at: "2026-09-11T15:59:00Z" }),
    buildMessage(2, { created_at: "2026-09-11T16:00:00Z" }),
  ];

  const items = buildItems({ messages, olderCursor: null });

  expect(getKeys(items)).toEqual(["2026-09-11", "message-1", "2026-09-12", "message-2"]);
});

test("a message continues its author's previous one for a minute", () => {
  const items = buildItems(buildHistory([1, 1.5, 3]));

  expect(items.map(({ isContinuation }) => isContinuation)).toEqual([false, true, false]);
});
