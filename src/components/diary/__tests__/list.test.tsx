import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { DiaryError } from "@/services/diary/diaryError";
import { signInTestUser } from "@/testing/accounts";
import {
  buildDiaryEntries,
  buildDiaryEntry,
  buildDiaryGame,
  buildRefusedEntry,
} from "@/testing/builders/diary";
import { getCurrentDiary, getDiaryEntries } from "@/testing/diary";
import { pressControl, renderDiaryScreens } from "./diaryScreens";

const LOSS_IN_2025 = buildDiaryGame({
  id: "2025-A-1",
  season: 2025,
  date: "2025-04-05",
  away_score: 9,
});

test("a diary without a win or loss has no win rate", async () => {
  await renderDiaryScreens("/diary", [buildDiaryEntry({ supported_team_id: null })]);

  expect(await screen.findByLabelText(/^1 game, 0-0-0, win rate –/)).toBeOnTheScreen();
});

test("the season filter limits the summary", async () => {
  await renderDiaryScreens("/diary", [buildDiaryEntry(), buildDiaryEntry({ game: LOSS_IN_2025 })]);

  await pressControl("Season: All");
  await pressControl("2025", "radio");

  expect(screen.getByLabelText(/^1 game, 0-1-0, win rate \.000/)).toBeOnTheScreen();
});

test("a month's header totals its games and spending", async () => {
  await renderDiaryScreens("/diary", [
    ...buildDiaryEntries(2),
    buildDiaryEntry({ game: LOSS_IN_2025 }),
  ]);

  expect(await screen.findByText("2 games · NT$2,560")).toBeOnTheScreen();
});

test("the last five free entries are counted down", async () => {
  await renderDiaryScreens("/diary", buildDiaryEntries(15));

  expect(await screen.findByText("5 free entries left")).toBeOnTheScreen();
});

test("a guest is not told that a backup is paused when scores fail to refresh", async () => {
  await renderDiaryScreens("/diary");

  act(() => getCurrentDiary().store.setState({ syncError: new Error("request timed out") }));

  expect(screen.queryByText(/^Backup is paused/)).toBeNull();
});

describe("storage faults", () => {
  test("a diary that failed to load opens on Retry", async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("database is locked"));
    await renderDiaryScreens("/diary");

    await pressControl("Retry");

    expect(await screen.findByText("Log your first ballpark visit")).toBeOnTheScreen();
  });

  test("a sync that cannot write to the phone gives the reason", async () => {
    await signInTestUser();
    await renderDiaryScreens("/diary");

    act(() =>
      getCurrentDiary().store.setState({
        syncError: new DiaryError("storage_failed", "disk is full"),
      }),
    );

    expect(screen.getByText(/^Backup is paused.*Free up some space/)).toBeOnTheScreen();
  });

  test("an unreadable entry is removed after a confirmation", async () => {
    await AsyncStorage.setItem("diary:guest:entry:truncated", "{");
    await renderDiaryScreens("/diary");

    await pressControl("Remove");
    await pressControl("Remove");

    expect(await AsyncStorage.getItem("diary:guest:entry:truncated")).toBeNull();
  });
});

describe("an entry that is not backed up", () => {
  async function reviewEntry(entry) {
    const app = await renderDiaryScreens("/diary", [entry]);
    await pressControl("Review");
    return app;
  }

  test("leads to the paywall if it is over the limit", async () => {
    const app = await reviewEntry(buildRefusedEntry("entry_limit"));

    await pressControl("Get Pro");

    expect(app.getPathnameWithParams()).toBe("/paywall?reason=diary_entries");
  });

  test("is replaced by its copy on Save as new", async () => {
    const entry = buildRefusedEntry("deleted", { note: "Walk-off" });
    const app = await reviewEntry(entry);

    await pressControl("Save as new");

    expect(app.getPathname()).not.toContain(entry.id);
    expect(screen.getByText("Walk-off")).toBeOnTheScreen();
  });

  test("returns to its backed-up version on Discard", async () => {
    const serverEntry = buildDiaryEntry();
    const refusal = { reason: "photo_limit", server_entry: serverEntry };
    await reviewEntry(buildRefusedEntry("photo_limit", { id: serverEntry.id, refusal }));

    await pressControl("Discard");
    await pressControl("Discard");

    expect(getDiaryEntries()).toEqual([serverEntry]);
  });
});
