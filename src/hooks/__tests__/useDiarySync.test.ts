import { focusManager } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { useAuthStore } from "@/stores/authStore";
import { signInTestUser, signOutTestUser } from "@/testing/accounts";
import {
  buildDiaryDraft,
  buildDiaryEntries,
  buildDiaryEntry,
  buildDiaryGame,
  buildPickedPhoto,
  buildRefusedEntry,
  buildServerEntry,
} from "@/testing/builders/diary";
import { buildGameSummary } from "@/testing/builders/games";
import { buildWriteResult, mockDiaryServer, mockPull, storeDiaryEntries } from "@/testing/diary";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { createWrapper, setOnline } from "@/testing/render";
import { useDiaryEntries, useDiaryStatus } from "../useDiary";
import { useDiaryActions } from "../useDiaryActions";
import { useDiarySync, useRefreshDiary } from "../useDiarySync";

const OTHER_USER_ID = "00000000-0000-4000-8000-000000000002";

let hooks;

function useDiaryHooks() {
  useDiarySync();
  return {
    entries: useDiaryEntries(),
    refreshDiary: useRefreshDiary(),
    ...useDiaryStatus(),
    ...useDiaryActions(),
  };
}

/** Mounts the hooks, and waits for the sync at startup. */
async function mountDiary() {
  hooks = renderHook(useDiaryHooks, { wrapper: createWrapper() }).result;
  await refreshDiary();
}

const refreshDiary = () => act(() => hooks.current.refreshDiary());
const saveDraft = (overrides) => act(() => hooks.current.saveEntry(buildDiaryDraft(overrides)));
const waitForEntries = (expected) =>
  waitFor(() => expect(hooks.current.entries).toMatchObject(expected));

describe("a signed-in fan", () => {
  let writes;

  beforeEach(async () => {
    writes = mockDiaryServer();
    await signInTestUser();
    await mountDiary();
  });

  test("backs up an entry when it is saved", async () => {
    await saveDraft();

    await waitForEntries([{ sync_state: "synced" }]);
  });

  test("backs up a pending entry on reconnect", async () => {
    setOnline(false);
    await saveDraft();
    await refreshDiary();
    expect(hooks.current.entries).toMatchObject([{ sync_state: "pending" }]);

    setOnline(true);

    await waitForEntries([{ sync_state: "synced" }]);
  });

  test("pulls another device's entry on return to the foreground", async () => {
    focusManager.setFocused(false);
    mockPull({ entries: [buildServerEntry({ note: "remote" })] });

    focusManager.setFocused(true);

    await waitForEntries([{ note: "remote" }]);
  });

  test("backs up an entry over the limit after subscribing", async () => {
    await storeDiaryEntries([buildRefusedEntry("entry_limit")]);

    await signInTestUser({ is_pro: true });

    await waitForEntries([{ sync_state: "synced" }]);
  });

  test("keeps saving on the phone while the session is expired", async () => {
    await act(async () => useAuthStore.setState({ isSessionExpired: true }));

    await saveDraft();
    await refreshDiary();

    expect(hooks.current).toMatchObject({ entries: [{ sync_state: "pending" }], syncError: null });
  });

  describe("who signs out with a pending entry", () => {
    beforeEach(async () => {
      await storeDiaryEntries([buildDiaryEntry({ sync_state: "pending" })]);
      await signOutTestUser();
    });

    test("does not show or send it to another account", async () => {
      await signInTestUser({ id: OTHER_USER_ID });
      await refreshDiary();

      expect({ entries: hooks.current.entries, writes }).toEqual({ entries: [], writes: [] });
    });

    test("backs it up at the next sign-in", async () => {
      await signInTestUser();

      await waitForEntries([{ sync_state: "synced" }]);
    });
  });

  describe("who saves a photo", () => {
    const photo = buildPickedPhoto();

    function mockMissingPhoto(isMissing = () => true) {
      const missing = { status: "photos_missing", missing_photo_keys: [photo.key] };
      mockDiaryServer((write) =>
        buildWriteResult(write, write.photo_keys.length > 0 && isMissing() ? missing : {}),
      );
    }

    test("uploads it under its key and repeats the write", async () => {
      const uploads = mockRoute("post", "/media", { key: photo.key });
      mockMissingPhoto(() => uploads.length === 0);

      await saveDraft({ photos: [photo] });

      await waitForEntries([{ sync_state: "synced" }]);
      expect(uploads[0].url).toContain(`key=${photo.key}`);
    });

    test("has only that entry pending while storage is down", async () => {
      mockRefusal("post", "/media", "storage_unavailable", {}, 503);
      mockMissingPhoto();

      await saveDraft({ photos: [photo] });
      await saveDraft({ game: buildDiaryGame({ date: "2026-09-13" }) });
      await refreshDiary();

      expect(hooks.current).toMatchObject({
        entries: [{ sync_state: "synced" }, { sync_state: "pending" }],
        syncError: { code: "storage_unavailable" },
      });
    });

    test("is told when the server cannot read it", async () => {
      mockRefusal("post", "/media", "invalid_image");
      mockMissingPhoto();

      await saveDraft({ photos: [photo] });

      await waitForEntries([{ photo_keys: [photo.key], refusal: { reason: "photo_unreadable" } }]);
    });
  });
});

describe("a guest", () => {
  test("migrates the diary at sign-in", async () => {
    const writes = mockDiaryServer();
    await storeDiaryEntries(buildDiaryEntries(2, { sync_state: "local" }));
    await mountDiary();

    await signInTestUser();

    await waitForEntries([{ sync_state: "synced" }, { sync_state: "synced" }]);
    expect(writes.map(({ path }) => path)).toEqual(["/diary/migrate", "/diary/migrate"]);
  });

  test("leaves no entry for the next account when the migration request fails", async () => {
    await storeDiaryEntries([buildDiaryEntry({ sync_state: "local" })]);
    await signInTestUser();
    await mountDiary();

    await signOutTestUser();

    expect(hooks.current.entries).toEqual([]);
  });

  test("gets the result of a game that was live when the entry was saved", async () => {
    mockDiaryServer();
    await mountDiary();
    await saveDraft({ game: buildDiaryGame({ status: "live" }) });
    mockRoute("get", "/diary/games", [buildGameSummary({ status: "final", home_score: 9 })]);

    await refreshDiary();

    expect(hooks.current.entries).toMatchObject([{ game: { status: "final", home_score: 9 } }]);
  });

  test("gets a correction to an old final at startup", async () => {
    await storeDiaryEntries([buildDiaryEntry({ sync_state: "local" })]);
    mockRoute("get", "/diary/games", [buildGameSummary({ status: "final", home_score: 4 })]);

    await mountDiary();

    expect(hooks.current.entries).toMatchObject([{ game: { home_score: 4 } }]);
  });
});

test("a failed sync is retried without any event", async () => {
  jest.useFakeTimers();
  await signInTestUser();
  await storeDiaryEntries([buildDiaryEntry({ sync_state: "pending" })]);
  const { result } = renderHook(useDiaryHooks, { wrapper: createWrapper() });
  await waitFor(() => expect(result.current.syncError).toMatchObject({ code: "network_error" }));
  const writes = mockDiaryServer();

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  await waitFor(() => expect(result.current.syncError).toBeNull());
  expect(writes).toHaveLength(1);
});
