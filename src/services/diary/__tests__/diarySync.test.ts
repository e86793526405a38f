import AsyncStorage from "@react-native-async-storage/async-storage";
import { apiClient } from "@/services/apiClient";
import { signInTestUser, TEST_USER_ID } from "@/testing/accounts";
import { buildDiaryEntry, buildDiaryGame, buildServerEntry } from "@/testing/builders/diary";
import {
  getCurrentDiary,
  getDiaryEntries,
  mockDiaryServer,
  mockPull,
  reloadDiary,
  storeDiaryEntries,
} from "@/testing/diary";
import { fakePhotoStorage } from "../../../../dev/fakes/photoStorage";
import { getDiary } from "../diaryRegistry";
import { getNextSyncDelayMs, syncDiary } from "../diarySync";

function runSync() {
  return syncDiary(getCurrentDiary(), {
    client: apiClient,
    guestDiary: getDiary(null, fakePhotoStorage),
    getConditions: () => ({ accountId: TEST_USER_ID, isSessionExpired: false, isOnline: true }),
  });
}

const getDiaryState = () => getCurrentDiary().store.getState();

describe("syncDiary", () => {
  const entry = buildDiaryEntry();
  let writes;

  beforeEach(async () => {
    writes = mockDiaryServer();
    await signInTestUser();
    await storeDiaryEntries([entry]);
    await getCurrentDiary().saveCursor("epoch:7");
  });

  test("resends a synced entry that a full pull does not list", async () => {
    mockPull({ is_first_page: true });

    await runSync();

    expect(writes).toMatchObject([{ id: entry.id, updated_at: entry.updated_at }]);
  });

  test.each([
    ["a full pull lists", { is_first_page: true, entries: [buildServerEntry({ id: entry.id })] }],
    ["a full pull deletes", { is_first_page: true, deleted_entry_ids: [entry.id] }],
    ["an incremental pull does not list", { is_first_page: false }],
  ])("does not resend a synced entry that %s", async (_name, page) => {
    mockPull(page);

    await runSync();

    expect(writes).toEqual([]);
  });

  test("keeps the cursor if the disk is too full for the page", async () => {
    mockPull({ entries: [buildServerEntry()], cursor: "epoch:8" });
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk full"));

    await runSync();

    expect(getDiaryState()).toMatchObject({
      cursor: "epoch:7",
      syncError: { code: "storage_failed" },
    });
  });

  test("restores a corrupt entry with a full pull", async () => {
    await AsyncStorage.setItem(`diary:${TEST_USER_ID}:entry:${entry.id}`, "{");
    await reloadDiary();
    const requests = mockPull({ entries: [buildServerEntry({ id: entry.id })] });

    await runSync();
    await reloadDiary();

    expect(requests[0].url).not.toContain("cursor");
    expect(getDiaryEntries()).toEqual([entry]);
  });
});

describe("getNextSyncDelayMs", () => {
  test.each([
    [1, 5_000],
    [3, 20_000],
    [50, 300_000],
  ])("after %i failures is %i", (consecutiveFailureCount, expected) => {
    expect(getNextSyncDelayMs({ consecutiveFailureCount, entries: [] }, 0)).toBe(expected);
  });

  test("is a minute while an entry's game is in progress", () => {
    const game = buildDiaryGame({ status: "live" });
    const state = { consecutiveFailureCount: 0, entries: [buildDiaryEntry({ game })] };

    expect(getNextSyncDelayMs(state, Date.parse(game.start_time))).toBe(60_000);
  });
});
