import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { GameRoom } from "@/components/chat/GameRoom";
import { GameRoomsTab } from "@/components/chat/GameRoomsTab";
import { OpenChatButton } from "@/components/chat/OpenChatButton";
import { signInTestUser } from "@/testing/accounts";
import {
  buildMessage,
  buildRoomSchedule,
  buildThread,
  buildTimelinePlay,
} from "@/testing/builders/chat";
import { buildGameSummary, GAME_ID } from "@/testing/builders/games";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { emitServerEvent, getComposer, mockHistory, pressButton, renderChat } from "./chatScreens";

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
  await renderChat(<GameRoom game={buildGameSummary()} />);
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

test("Game Rooms without a game leads to the Lounge", async () => {
  const openLounge = jest.fn();
  mockRoute("get", "/chat/games", []);
  await renderChat(<GameRoomsTab isActive onOpenLounge={openLounge} />);

  await pressButton("Go to the Lounge");

  expect(openLounge).toHaveBeenCalledTimes(1);
});
