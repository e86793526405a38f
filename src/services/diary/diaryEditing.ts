/** The fan's changes. Each is stored on the phone, and none waits for the network. */
import type { Diary, DiaryState } from "@/stores/diaryStore";
import type { DiaryDraft, DiaryEntry, DiaryRecord } from "@/types/diary";
import type { PickedPhoto } from "@/types/photos";
import { buildDraft, isEntry, listDraftPhotos, listPhotoKeys } from "@/utils/diaryEntries";
import { calculateLimits } from "@/utils/diaryLimits";
import { DiaryError, throwStorageError } from "./diaryError";

type SaveOptions = {
  isPro: boolean;
  /** The entry as the editor opened it. Only its photos count as removed if `draft` lacks them. */
  original?: DiaryEntry;
};

/** Returns the entry's id. Rejects with a `DiaryError`, and then nothing has changed. */
export async function saveEntry(
  diary: Diary,
  draft: DiaryDraft,
  { isPro, original }: SaveOptions,
): Promise<string> {
  return storeDraft(diary, draft, original, (state) => {
    const limits = calculateLimits(state.entries, { isPro, editedEntryId: original?.id });
    if (!original && !limits.canAddEntry) {
      throw new DiaryError(
        "entry_limit",
        `entryCount=${state.entries.length} is at the free limit`,
      );
    }
    if (listPickedPhotos(draft).length > 0 && !limits.canAddPhotos) {
      throw new DiaryError("photo_limit", "the count of entries with photos is at the free limit");
    }
  });
}

export async function deleteEntry(diary: Diary, id: string): Promise<void> {
  await editRecord(diary, id, () => buildDeletion(diary, id));
}

/** Drops a refused entry's changes: restores the account's version, or deletes it if there is none. */
export async function discardEntry(diary: Diary, id: string): Promise<void> {
  await editRecord(diary, id, ({ records }) => {
    const record = records.get(id) ?? null;
    if (!isEntry(record) || !record.refusal) return record;
    return record.refusal.server_entry ?? buildDeletion(diary, id);
  });
}

/**
 * Replaces an entry that another device deleted with a copy, and returns the copy's id.
 * The copy has the photos that this phone holds; the deletion removed the others.
 */
export async function saveEntryAsNew(diary: Diary, entry: DiaryEntry): Promise<string> {
  const { photoStorage, generateId } = diary.environment;
  const copyPhoto = async (key: string | null): Promise<PickedPhoto | null> => {
    const uri = key && (await photoStorage.findPhotoUri(key));
    return uri ? { key: generateId(), uri } : null;
  };
  const id = await storeDraft(diary, {
    ...buildDraft(entry),
    ticket_photo: await copyPhoto(entry.ticket_photo_key),
    photos: (await Promise.all(entry.photo_keys.map(copyPhoto))).filter((photo) => photo !== null),
  });
  await discardEntry(diary, entry.id);
  return id;
}

export async function discardUnreadableEntries(diary: Diary): Promise<void> {
  // Loading reset the cursor only in memory. Without the unreadable values it would not do so again.
  await diary.saveCursor(diary.store.getState().cursor);
  await diary.update(({ unreadableIds }) => unreadableIds.map((id) => ({ id, record: null })));
}

/** Removes the diary and its photos from the phone, after its account was deleted. */
export function eraseDiary(diary: Diary): Promise<void> {
  return diary.enqueueSync(async () => {
    await diary.update(({ records, unreadableIds }) =>
      [...records.keys(), ...unreadableIds].map((id) => ({ id, record: null })),
    );
    await diary.saveCursor(null);
  });
}

async function storeDraft(
  diary: Diary,
  draft: DiaryDraft,
  original?: DiaryEntry,
  validate?: (state: DiaryState) => void,
): Promise<string> {
  const { photoStorage, generateId } = diary.environment;
  const id = original?.id ?? generateId();
  const copiedKeys: string[] = [];
  try {
    await editRecord(diary, id, async (state) => {
      validate?.(state);
      for (const { key, uri } of listPickedPhotos(draft)) {
        copiedKeys.push(key);
        await photoStorage.savePhoto(key, uri).catch(throwStorageError);
      }
      const record = state.records.get(id);
      const previous = isEntry(record) ? record : original;
      return buildEntry(diary, id, draft, previous, listRemovedKeys(original, draft));
    });
  } catch (error) {
    await Promise.allSettled(copiedKeys.map((key) => photoStorage.deletePhoto(key)));
    throw error;
  }
  return id;
}

async function editRecord(
  diary: Diary,
  id: string,
  getRecord: (state: DiaryState) => DiaryRecord | null | Promise<DiaryRecord>,
): Promise<void> {
  await diary.update(async (state) => [{ id, record: await getRecord(state) }]);
  diary.store.setState(({ editCount }) => ({ editCount: editCount + 1 }));
}

function buildEntry(
  { accountId, environment }: Diary,
  id: string,
  { ticket_photo, photos, ...content }: DiaryDraft,
  previous: DiaryEntry | undefined,
  removedKeys: string[],
): DiaryEntry {
  // An edit is newer than the version it replaces, even if this phone's clock is behind.
  const earliestTimeMs = previous ? Date.parse(previous.updated_at) + 1 : 0;
  const updatedAt = new Date(Math.max(environment.getTimeMs(), earliestTimeMs)).toISOString();
  return {
    ...content,
    id,
    ticket_photo_key: ticket_photo?.key ?? null,
    photo_keys: photos.map(({ key }) => key),
    created_at: previous?.created_at ?? updatedAt,
    updated_at: updatedAt,
    sync_state: accountId ? "pending" : "local",
    refusal: null,
    unsynced_write: {
      write_id: environment.generateId(),
      removed_photo_keys: [...(previous?.unsynced_write?.removed_photo_keys ?? []), ...removedKeys],
    },
  };
}

function buildDeletion(diary: Diary, id: string): DiaryRecord | null {
  return diary.accountId ? { id, sync_state: "pending_deletion" } : null;
}

function listPickedPhotos(draft: DiaryDraft): PickedPhoto[] {
  return listDraftPhotos(draft).flatMap(({ key, uri }) => (uri ? { key, uri } : []));
}

function listRemovedKeys(original: DiaryEntry | undefined, draft: DiaryDraft): string[] {
  const keptKeys = listDraftPhotos(draft).map(({ key }) => key);
  return original ? listPhotoKeys(original).filter((key) => !keptKeys.includes(key)) : [];
}
