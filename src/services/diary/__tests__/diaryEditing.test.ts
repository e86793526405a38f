import AsyncStorage from "@react-native-async-storage/async-storage";
import { signInTestUser, TEST_USER_ID } from "@/testing/accounts";
import {
  buildDiaryDraft,
  buildDiaryEntries,
  buildDiaryEntry,
  buildPickedPhoto,
  buildRefusedEntry,
} from "@/testing/builders/diary";
import { getCurrentDiary, getDiaryEntries, reloadDiary, storeDiaryEntries } from "@/testing/diary";
import { buildDraft } from "@/utils/diaryEntries";
import { fakePhotoStorage } from "../../../../dev/fakes/photoStorage";
import {
  deleteEntry,
  discardEntry,
  discardUnreadableEntries,
  eraseDiary,
  saveEntry,
  saveEntryAsNew,
} from "../diaryEditing";

const getStorageKey = (id) => `diary:${TEST_USER_ID}:entry:${id}`;

function createEntry(overrides = {}, isPro = false) {
  return saveEntry(getCurrentDiary(), buildDiaryDraft(overrides), { isPro });
}

function editEntry(original, changes = {}) {
  return saveEntry(
    getCurrentDiary(),
    { ...buildDraft(original), ...changes },
    { isPro: false, original },
  );
}

const findEntry = (id) => getDiaryEntries().find((entry) => entry.id === id);

beforeEach(() => signInTestUser());

describe("saving", () => {
  test("keeps a pending entry and its photo across a restart", async () => {
    const photo = buildPickedPhoto();
    await createEntry({ ticket_photo: photo });

    await reloadDiary();

    expect(getDiaryEntries()).toMatchObject([
      { sync_state: "pending", ticket_photo_key: photo.key },
    ]);
    expect(await fakePhotoStorage.findPhotoUri(photo.key)).toBe(photo.uri);
  });

  test("writes only the saved entry of 1,000", async () => {
    await storeDiaryEntries(buildDiaryEntries(1000));
    const [entry] = getDiaryEntries();
    AsyncStorage.multiSet.mockClear();

    await editEntry(entry, { note: "edited" });

    const writtenPairs = AsyncStorage.multiSet.mock.calls.flatMap(([pairs]) => pairs);
    expect(writtenPairs.map(([key]) => key)).toEqual([getStorageKey(entry.id)]);
  });

  test("dates an edit after the version it replaces when the clock is behind", async () => {
    const entry = buildDiaryEntry({ updated_at: "2099-01-01T00:00:00.123456Z" });
    await storeDiaryEntries([entry]);

    await editEntry(entry);

    expect(findEntry(entry.id).updated_at).toBe("2099-01-01T00:00:00.124Z");
  });

  test("does not remove a photo that arrived while the editor was open", async () => {
    const original = buildDiaryEntry({ photo_keys: ["shown"] });
    await storeDiaryEntries([{ ...original, photo_keys: ["shown", "pulled"] }]);

    await editEntry(original, { photos: [] });

    expect(findEntry(original.id).unsynced_write.removed_photo_keys).toEqual(["shown"]);
  });

  test("names the photos removed by every edit since the last sync", async () => {
    const entry = buildDiaryEntry({ photo_keys: ["first", "second"] });
    await editEntry(entry, { photos: [{ key: "second" }] });

    await editEntry(findEntry(entry.id), { photos: [] });

    expect(findEntry(entry.id).unsynced_write.removed_photo_keys).toEqual(["first", "second"]);
  });

  test("rejects and changes nothing when the disk is full", async () => {
    const photo = buildPickedPhoto();
    const writePairs = AsyncStorage.multiSet.getMockImplementation();
    // The first write copies the photo, and the second stores the entry.
    AsyncStorage.multiSet
      .mockImplementationOnce(writePairs)
      .mockRejectedValueOnce(new Error("disk full"));

    await expect(createEntry({ photos: [photo] })).rejects.toMatchObject({
      code: "storage_failed",
    });

    expect(getDiaryEntries()).toEqual([]);
    expect(await fakePhotoStorage.findPhotoUri(photo.key)).toBeNull();
  });
});

describe("at the free limits", () => {
  const photoEntries = buildDiaryEntries(3, { ticket_photo_key: "ticket" });
  const plainEntries = buildDiaryEntries(17);

  beforeEach(() => storeDiaryEntries([...photoEntries, ...plainEntries]));

  test("rejects a new entry", async () => {
    await expect(createEntry()).rejects.toMatchObject({ code: "entry_limit" });
  });

  test("rejects photos on a fourth entry", async () => {
    await expect(
      editEntry(plainEntries[0], { photos: [buildPickedPhoto()] }),
    ).rejects.toMatchObject({ code: "photo_limit" });
  });

  test("accepts more photos on an entry that has one", async () => {
    const id = await editEntry(photoEntries[0], { photos: [buildPickedPhoto()] });

    expect(findEntry(id).photo_keys).toHaveLength(1);
  });

  test("accepts one of two concurrent entries after a deletion", async () => {
    await deleteEntry(getCurrentDiary(), plainEntries[0].id);

    await Promise.allSettled([createEntry(), createEntry()]);

    expect(getDiaryEntries()).toHaveLength(20);
  });

  test("accepts a new entry with photos from Pro", async () => {
    await createEntry({ photos: [buildPickedPhoto()] }, true);

    expect(getDiaryEntries()).toHaveLength(21);
  });
});

describe("a refused entry", () => {
  test("returns to the account's version when discarded", async () => {
    const server_entry = buildDiaryEntry();
    const refusal = { reason: "photo_limit", server_entry };
    await storeDiaryEntries([
      buildDiaryEntry({ id: server_entry.id, sync_state: "not_backed_up", refusal }),
    ]);

    await discardEntry(getCurrentDiary(), server_entry.id);

    expect(getDiaryEntries()).toEqual([server_entry]);
  });

  test("is saved as new with the photos that the phone holds", async () => {
    const entry = buildRefusedEntry("deleted", { note: "kept", photo_keys: ["local", "remote"] });
    await fakePhotoStorage.savePhoto("local", "file:///local.jpg");
    await storeDiaryEntries([entry]);

    const id = await saveEntryAsNew(getCurrentDiary(), entry);

    expect(getDiaryEntries()).toMatchObject([{ id, note: "kept", sync_state: "pending" }]);
    const uris = await Promise.all(findEntry(id).photo_keys.map(fakePhotoStorage.findPhotoUri));
    expect(uris).toEqual(["file:///local.jpg"]);
  });
});

describe("loading", () => {
  const damagedEntry = buildDiaryEntry();

  test.each([
    ["truncated JSON", '{"version":1,"rec'],
    ["a missing game", JSON.stringify({ version: 1, record: { ...damagedEntry, game: null } })],
    ["a later format", JSON.stringify({ version: 2, record: damagedEntry })],
  ])("reports an entry with %s and opens the others", async (_name, value) => {
    const id = await createEntry();
    await AsyncStorage.setItem(getStorageKey(damagedEntry.id), value);

    const { store } = await reloadDiary();

    expect(store.getState()).toMatchObject({ entries: [{ id }], unreadableIds: [damagedEntry.id] });
  });

  test("pulls from the start after an unreadable entry was discarded", async () => {
    await getCurrentDiary().saveCursor("epoch:7");
    await AsyncStorage.setItem(getStorageKey(damagedEntry.id), "{");
    await discardUnreadableEntries(await reloadDiary());

    const { store } = await reloadDiary();

    expect(store.getState()).toMatchObject({ cursor: null, unreadableIds: [] });
  });

  test("reports a storage failure", async () => {
    AsyncStorage.getAllKeys
      .mockRejectedValueOnce(new Error("I/O"))
      .mockRejectedValueOnce(new Error("I/O"));

    const { store } = await reloadDiary();

    expect(store.getState().loadStatus).toBe("failed");
  });
});

test("erasing a diary removes its entries, photos and cursor from the phone", async () => {
  const expectedKeys = await AsyncStorage.getAllKeys();
  await createEntry({ photos: [buildPickedPhoto()] });
  await getCurrentDiary().saveCursor("epoch:7");

  await eraseDiary(getCurrentDiary());

  expect(await AsyncStorage.getAllKeys()).toEqual(expectedKeys);
});
