import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import GameRoomScreen from "@/app/rooms/[id]";
import { GameRoomsTab } from "@/components/chat/GameRoomsTab";
import { NewThreadChip } from "@/components/chat/NewThreadChip";
import { OpenChatButton } from "@/components/chat/OpenChatButton";
import { signInTestUser } from "@/testing/accounts";
import {
  buildMessage,
  buildRoomSchedule,
  buildThread,
  buildTimelinePlay,
} from "@/testing/builders/chat";
import {
  buildGameDetail,
  buildGameSummary,
  buildPlateAppearance,
  GAME_ID,
} from "@/testing/builders/games";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderScreen, setOnline } from "@/testing/render";
import {
  emitServerEvent,
  emitStateEvent,
  getComposer,
  mockHistory,
  reconnectSocket,
  renderChat,
} from "./chatScreens";

const ROOM_PATH = `/chat/games/${GAME_ID}`;
const OPENS_IN_ONE_MINUTE = { status: "upcoming", opens_at: "2026-09-12T19:43:00+08:00" };

function mockSchedule(overrides) {
  mockRoute("get", `${ROOM_PATH}/schedule`, buildRoomSchedule(overrides));
}

async function openRoom({ schedule = {}, threads = [], plays = [] } = {}) {
  await signInTestUser();
  mockSchedule(schedule);
  mockRoute("get", `${ROOM_PATH}/threads`, threads);
  mockRoute("get", `${ROOM_PATH}/plays`, plays);
  mockHistory([], { roomId: GAME_ID });
  mockRoute("get", `/games/${GAME_ID}`, buildGameDetail());
  await renderChat(<GameRoomScreen />, `/?id=${GAME_ID}`);
}

function emitThreadEvent(changes) {
  return emitServerEvent("thread:state", {
    game_id: GAME_ID,
    threads: [],
    removed_ids: [],
    ...changes,
  });
}

async function submitThread(title) {
  await pressButton("Start a topic");
  fireEvent.changeText(screen.getByLabelText("Topic title"), title);
  await pressButton("Create topic");
}

test("a room that is not open shows its opening time", async () => {
  await openRoom({ schedule: OPENS_IN_ONE_MINUTE });

  expect(getComposer()).toBeDisabled();
  expect(screen.getByText("Chat opens at 19:43")).toBeOnTheScreen();
});

test("the composer enables itself at the opening time", async () => {
  await openRoom({ schedule: OPENS_IN_ONE_MINUTE });
  mockSchedule({ status: "open" });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await waitFor(() => expect(getComposer()).toBeEnabled());
});

test("room:closed makes an open room read-only", async () => {
  await openRoom();
  mockSchedule({ status: "closed" });

  await emitServerEvent("room:closed", { room_id: GAME_ID });

  expect(await screen.findByText(/This room has closed/)).toBeOnTheScreen();
  expect(getComposer()).toBeDisabled();
});

test("the timeline shows a scoring play with the score", async () => {
  await openRoom({ plays: [buildTimelinePlay(1)] });

  expect(screen.getByText(/周柏宇.*Double, 2 runs score/)).toBeOnTheScreen();
  expect(screen.getByText("3 : 5")).toBeOnTheScreen();
});

test("a play that reaches the log after the score has changed is shown", async () => {
  await openRoom();
  const plate_appearances = [buildPlateAppearance({ runs_scored: 2 })];
  mockRoute("get", `/games/${GAME_ID}`, buildGameDetail({ plate_appearances }));
  mockRoute("get", `${ROOM_PATH}/plays`, [buildTimelinePlay(1)]);

  await emitServerEvent("game:updated", { game_id: GAME_ID });

  expect(await screen.findByText(/2 runs score/)).toBeOnTheScreen();
});

test("another fan's new thread is listed", async () => {
  await openRoom();

  await emitThreadEvent({ threads: [buildThread()] });

  expect(screen.getByText("# Bullpen")).toBeOnTheScreen();
});

test("a hidden thread is no longer listed", async () => {
  await openRoom({ threads: [buildThread()] });

  await emitThreadEvent({ removed_ids: ["thread-1"] });

  expect(screen.queryByText("# Bullpen")).toBeNull();
});

test("an open thread that is hidden gives way to the game's room", async () => {
  await openRoom({ threads: [buildThread()] });
  await pressButton("# Bullpen");

  await emitThreadEvent({ removed_ids: ["thread-1"] });

  expect(screen.getByRole("button", { name: "Game chat" })).toBeSelected();
});

test("a deleted account's thread reads 'deleted'", async () => {
  await openRoom({ threads: [buildThread()] });

  await emitStateEvent({ deleted_author_ids: [buildThread().author.id] });

  expect(screen.getByText("# deleted")).toBeOnTheScreen();
});

test("a reconnect loads the threads that were missed", async () => {
  await openRoom();
  mockRoute("get", `${ROOM_PATH}/threads`, [buildThread()]);

  reconnectSocket();

  expect(await screen.findByText("# Bullpen")).toBeOnTheScreen();
});

test("a thread has its own messages and no scoring plays", async () => {
  await openRoom({ threads: [buildThread()], plays: [buildTimelinePlay(1)] });
  mockHistory([buildMessage(1)], { roomId: "thread-1" });

  await pressButton("# Bullpen");

  expect(await screen.findByText("Message 1")).toBeOnTheScreen();
  expect(screen.queryByText(/2 runs score/)).toBeNull();
});

test("each room keeps its own draft", async () => {
  await openRoom({ threads: [buildThread()] });
  fireEvent.changeText(getComposer(), "Game draft");

  await pressButton("# Bullpen");
  expect(getComposer()).toHaveDisplayValue("");

  await pressButton("Game chat");
  expect(getComposer()).toHaveDisplayValue("Game draft");
});

test("a new thread opens", async () => {
  await openRoom();
  mockRoute("post", `${ROOM_PATH}/threads`, buildThread());
  mockRoute("get", `${ROOM_PATH}/threads`, [buildThread()]);

  await submitThread("Bullpen");

  expect(await screen.findByRole("heading", { name: "Bullpen" })).toBeOnTheScreen();
});

test("a guest's new thread continues after sign-in", async () => {
  renderScreen(<NewThreadChip isRoomOpen gameId={GAME_ID} onCreated={jest.fn()} />);
  await pressButton("Start a topic");

  await signInTestUser();
  act(() => router.back());

  expect(screen.getByLabelText("Topic title")).toBeOnTheScreen();
});

test("a refused thread keeps its title and gives the reason", async () => {
  await openRoom();
  mockRefusal("post", `${ROOM_PATH}/threads`, "thread_limit_reached", { limit: 3 });

  await submitThread("Bullpen");

  expect(await screen.findByText(/up to 3 topics/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Topic title")).toHaveDisplayValue("Bullpen");
});

test("Open chat is disabled and shows the opening time until then", async () => {
  mockSchedule(OPENS_IN_ONE_MINUTE);

  await renderChat(<OpenChatButton game={buildGameSummary({ status: "scheduled" })} />);

  expect(screen.getByRole("button", { name: "Chat opens at 19:43" })).toBeDisabled();
});

test("Open chat is disabled while the opening time is unknown", async () => {
  setOnline(false);

  await renderChat(<OpenChatButton game={buildGameSummary({ status: "scheduled" })} />);

  expect(screen.getByRole("button", { name: "Open chat" })).toBeDisabled();
});

test("Game Rooms without a game leads to the Lounge", async () => {
  const openLounge = jest.fn();
  mockRoute("get", "/chat/games", []);
  await renderChat(<GameRoomsTab isActive onOpenLounge={openLounge} />);

  await pressButton("Go to the Lounge");

  expect(openLounge).toHaveBeenCalledTimes(1);
});
