import { randomUUID } from "node:crypto";
import { buildDiaryEntry, buildRefusedEntry, buildServerEntry } from "@/testing/builders/diary";
import { buildWriteResult } from "@/testing/diary";
import { buildWrite, mergeDeletion, mergePulledEntry, mergeWriteResult } from "../diaryMerge";

const pendingEntry = buildDiaryEntry({
  sync_state: "pending",
  note: "local",
  photo_keys: ["local-photo"],
});
const pendingDeletion = { id: pendingEntry.id, sync_state: "pending_deletion" };
const serverEntry = buildServerEntry({
  id: pendingEntry.id,
  note: "remote",
  photo_keys: ["remote-photo"],
});

const buildResult = (overrides) => buildWriteResult(buildWrite(pendingEntry), overrides);

describe("mergeWriteResult", () => {
  test("takes the server's version of an applied write", () => {
    const merged = mergeWriteResult(pendingEntry, buildResult({ entry: serverEntry }));

    expect(merged).toMatchObject({ sync_state: "synced", note: "remote", unsynced_write: null });
  });

  test.each([
    ["edited", buildDiaryEntry({ id: pendingEntry.id, sync_state: "pending" })],
    ["deleted", pendingDeletion],
  ])("ignores the result for an entry %s during the request", (_name, record) => {
    expect(mergeWriteResult(record, buildResult())).toBe(record);
  });

  test.each(["entry_limit", "photo_limit", "deleted", "unknown_game", "invalid"])(
    "keeps the content of an entry refused with %s",
    (status) => {
      expect(mergeWriteResult(pendingEntry, buildResult({ status }))).toEqual({
        ...pendingEntry,
        sync_state: "not_backed_up",
        refusal: { reason: status, server_entry: null },
      });
    },
  );

  test("lists both devices' photos when there are too many", () => {
    const result = buildResult({ status: "too_many_photos", entry: serverEntry });

    expect(mergeWriteResult(pendingEntry, result).photo_keys).toEqual([
      "local-photo",
      "remote-photo",
    ]);
  });
});

describe("mergePulledEntry", () => {
  const mergeServerEntry = (record, overrides) =>
    mergePulledEntry(record, { ...serverEntry, ...overrides }, randomUUID);

  test("replaces a synced entry", () => {
    expect(mergeServerEntry(buildDiaryEntry()).note).toBe("remote");
  });

  test("drops a photo that another device removed", () => {
    const record = buildDiaryEntry({ photo_keys: ["removed"] });

    const merged = mergeServerEntry(record, { removed_photo_keys: ["removed"] });

    expect(merged).toMatchObject({ sync_state: "synced", photo_keys: ["remote-photo"] });
  });

  test.each([
    ["an edit", { note: "local", updated_at: "2026-09-13T00:00:00Z" }],
    ["a photo", { photo_keys: ["local-photo"] }],
  ])("requeues a synced entry with %s that the server has lost", (_name, changes) => {
    const merged = mergeServerEntry(buildDiaryEntry(changes));

    expect(merged).toMatchObject({ ...changes, sync_state: "pending" });
  });

  test.each([pendingEntry, pendingDeletion])("keeps a $sync_state record", (record) => {
    expect(mergeServerEntry(record)).toBe(record);
  });

  test("updates only the server's version of a refused entry", () => {
    const merged = mergeServerEntry(buildRefusedEntry("photo_limit", { note: "local" }));

    expect(merged).toMatchObject({ note: "local", refusal: { server_entry: { note: "remote" } } });
  });

  test("requeues an entry whose unreadable photo another device has uploaded", () => {
    const record = buildRefusedEntry("photo_unreadable", { photo_keys: ["remote-photo"] });

    expect(mergeServerEntry(record)).toMatchObject({ sync_state: "pending", refusal: null });
  });
});

describe("mergeDeletion", () => {
  test("removes a synced entry", () => {
    expect(mergeDeletion(buildDiaryEntry())).toBeNull();
  });

  test("keeps an entry with unsynced changes", () => {
    expect(mergeDeletion(pendingEntry)).toMatchObject({
      note: "local",
      refusal: { reason: "deleted" },
    });
  });
});
