import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { createApiUser, signIn } from "../support/accounts";
import { expect, openApp } from "../support/app";
import { buildTexts, sendAsUser } from "../support/chat";
import { getLeagueState } from "../support/league";
import { longPress } from "../support/moderation";
import { captureScreen, test } from "./capture";

const HELD_TEXT = "加賴領明牌，穩贏";
const HISTORY_URL = "**/chat/rooms/*/messages*";

/** The projects share one server, so each sends its own text to keep a room free of repeats. */
function getProjectText() {
  return {
    "zh-390": "今天這場值回票價",
    "zh-320": "才差一分，下半局追回來",
    "en-390": "Worth the trip already",
    "en-320": "One run down, plenty of game left",
  }[test.info().project.name];
}

async function sendMessage(page: Page, t: TFunction, text: string) {
  await page.getByRole("textbox", { name: t("chat.composer.label") }).fill(text);
  await page.getByRole("button", { name: t("community.send"), exact: true }).click();
}

test("lounge", async ({ page, context, t }) => {
  await openApp(page, "/community");
  await page.getByRole("log").waitFor();
  await captureScreen(page, "lounge-guest");

  await signIn(page);
  await page.getByRole("log").waitFor();
  await captureScreen(page, "lounge");
  await page.getByRole("log").hover();
  await page.mouse.wheel(0, -300);
  await page.getByText(t("chat.timeline.latest")).waitFor();
  await sendAsUser(await createApiUser(page, "fan"), [getProjectText()]);
  await captureScreen(page, "lounge-new-messages");
  await page.getByText(t("chat.timeline.unseen", { count: 1 })).click();
  await context.setOffline(true);
  await captureScreen(page, "lounge-offline");
  await longPress(page.getByText(getProjectText()).last());
  await captureScreen(page, "lounge-menu");
});

test("lounge loading and error", async ({ page, t }) => {
  await signIn(page, "suspended");
  await page.route(HISTORY_URL, () => undefined);
  await openApp(page, "/community");
  await page.getByRole("progressbar").waitFor();
  await captureScreen(page, "lounge-loading-suspended");
  await page.route(HISTORY_URL, (route) => route.abort());
  await page.reload();
  await page.getByRole("button", { name: t("common.retry") }).waitFor();
  await captureScreen(page, "lounge-error");
});

test("game rooms", async ({ page, t }) => {
  const { upcoming_game_id, tie_game_id } = await getLeagueState();
  await openApp(page, "/community");
  await page.getByRole("tab", { name: t("chat.gameRooms") }).click();
  await page.getByText(t("chat.rooms.open")).waitFor();
  await captureScreen(page, "game-rooms");

  await page.goto(`/games/${upcoming_game_id}`);
  await page.getByRole("button", { name: /Chat opens|聊天室.*開放/ }).waitFor();
  await captureScreen(page, "game-chat-not-open");
  await page.goto(`/rooms/${upcoming_game_id}`);
  await page.getByText(t("chat.empty.upcoming.title")).waitFor();
  await captureScreen(page, "game-room-upcoming");
  await page.goto(`/rooms/${tie_game_id}`);
  await page.getByText(t("chat.empty.closed.title")).waitFor();
  await captureScreen(page, "game-room-closed");

  await page.route("**/chat/games", (route) => route.fulfill({ json: [] }));
  await page.goto("/community");
  await page.getByRole("tab", { name: t("chat.gameRooms") }).click();
  await captureScreen(page, "game-rooms-empty");
});

test("game room", async ({ page, t }) => {
  const user = await signIn(page);
  // Held messages use up the daily count without appearing in other pictures.
  await sendAsUser(user, buildTexts(HELD_TEXT, 20));
  await openApp(page, `/rooms/${(await getLeagueState()).live_game_id}`);
  await page.getByRole("log").waitFor();
  await captureScreen(page, "game-room-opened");
  await sendMessage(page, t, getProjectText());
  await page.getByText(t("chat.outgoing.sending")).waitFor({ state: "hidden" });
  await captureScreen(page, "game-room");
  await expect(page.getByText(getProjectText()).last()).toBeInViewport({ ratio: 1 });
  await sendMessage(page, t, HELD_TEXT);
  await page.getByText(t("community.state.held")).waitFor();
  await captureScreen(page, "game-room-held");

  await page.getByRole("button", { name: "# 牛棚調度" }).click();
  await page.getByRole("textbox").fill("我覺得可以再讓他投一局");
  await captureScreen(page, "game-room-thread");
  await page.getByRole("button", { name: t("chat.threads.start") }).click();
  await captureScreen(page, "game-room-new-thread");

  await sendAsUser(user, buildTexts(HELD_TEXT, 8));
  await page.reload();
  await page.getByText(t("common.getPro")).waitFor();
  await captureScreen(page, "game-room-limit");
});

test("failed message", async ({ page, t }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) =>
      frame.includes("message:send") ? socket.close() : server.send(frame),
    );
  });
  await signIn(page);
  await openApp(page, `/rooms/${(await getLeagueState()).live_game_id}`);
  await sendMessage(page, t, "球場的訊號好差");
  await page.getByText(t("chat.outgoing.failed")).waitFor();
  await captureScreen(page, "game-room-failed-message");
});
