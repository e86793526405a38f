import { randomUUID } from "node:crypto";
import { MAX_PHOTO_COUNT } from "@/constants/diary";
import { deleteEntry, saveEntry, saveEntryAsNew } from "@/services/diary/diaryEditing";
import type { Diary } from "@/stores/diaryStore";
import { buildDiaryDraft } from "@/testing/builders/diary";
import type { DiaryDraft, DiaryEntry } from "@/types/diary";
import { buildDraft, listDraftPhotos, listPhotoKeys } from "@/utils/diaryEntries";
import type { SimulatedDevice } from "./simulatedDevice";

const ONE_PIXEL_PNG_URI =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";

export const EDIT_KINDS = [
  "edit_note",
  "add_photo",
  "fill_photos",
  "remove_photo",
  "replace_ticket",
  "create",
  "create_as_guest",
  "delete",
] as const;

export type Edit = { kind: (typeof EDIT_KINDS)[number]; entryIndex: number };

const pickPhoto = () => ({ key: randomUUID(), uri: ONE_PIXEL_PNG_URI });

/** Makes a fan's edits, and records which entries and photos the account must end up with. */
export function createDiaryModel(initialEntries: DiaryEntry[]) {
  const { game } = initialEntries[0];
  const addedKeysByEntryId = new Map(
    initialEntries.map((entry) => [entry.id, listPhotoKeys(entry)]),
  );
  const removedKeys = new Set<string>();
  const deletedEntryIds = new Set<string>();

  async function saveDraft(diary: Diary, draft: DiaryDraft, original?: DiaryEntry) {
    const validDraft = { ...draft, photos: draft.photos.slice(0, MAX_PHOTO_COUNT) };
    const id = await saveEntry(diary, validDraft, { isPro: true, original });
    const keys = listDraftPhotos(validDraft).map(({ key }) => key);
    addedKeysByEntryId.set(id, [...(addedKeysByEntryId.get(id) ?? []), ...keys]);
    for (const key of original ? listPhotoKeys(original) : []) {
      if (!keys.includes(key)) removedKeys.add(key);
    }
  }

  async function applyEdit(device: SimulatedDevice, { kind, entryIndex }: Edit) {
    // Entry ids and timestamps differ between runs, so creation order makes a seed reproducible.
    const entries = [...addedKeysByEntryId.keys()]
      .reverse()
      .flatMap((id) => device.getEntries().filter((entry) => entry.id === id));
    const entry = entries[entryIndex % entries.length];
    if (!entry || kind === "create" || kind === "create_as_guest") {
      const diary = kind === "create_as_guest" ? device.guestDiary : device.diary;
      await saveDraft(diary, buildDiaryDraft({ game, photos: [pickPhoto()] }));
    } else if (kind === "delete") {
      await deleteEntry(device.diary, entry.id);
      deletedEntryIds.add(entry.id);
    } else {
      await saveDraft(device.diary, editDraft(buildDraft(entry), kind), entry);
    }
  }

  /** Saves each entry that another device deleted as new, and trims each with too many photos. */
  async function resolveRefusals(device: SimulatedDevice) {
    for (const entry of device.getEntries()) {
      if (entry.refusal?.reason === "too_many_photos") {
        await saveDraft(device.diary, buildDraft(entry), entry);
      } else if (entry.refusal?.reason === "deleted") {
        const id = await saveEntryAsNew(device.diary, entry);
        const copy = device.getEntries().find((candidate) => candidate.id === id);
        addedKeysByEntryId.set(id, listPhotoKeys(copy));
      }
    }
  }

  /** Returns the sorted photo keys by entry id. */
  function getExpectedPhotoKeys() {
    return Object.fromEntries(
      [...addedKeysByEntryId]
        .filter(([id]) => !deletedEntryIds.has(id))
        .map(([id, keys]) => [
          id,
          [...new Set(keys)].filter((key) => !removedKeys.has(key)).sort(),
        ]),
    );
  }

  return { applyEdit, resolveRefusals, getExpectedPhotoKeys };
}

function editDraft(draft: DiaryDraft, kind: Edit["kind"]): DiaryDraft {
  switch (kind) {
    case "add_photo":
      return { ...draft, photos: [...draft.photos, pickPhoto()] };
    case "fill_photos":
      return {
        ...draft,
        photos: [...draft.photos, ...Array.from({ length: MAX_PHOTO_COUNT }, pickPhoto)],
      };
    case "remove_photo":
      return { ...draft, photos: draft.photos.slice(1) };
    case "replace_ticket":
      return { ...draft, ticket_photo: pickPhoto() };
    default:
      return { ...draft, note: randomUUID() };
  }
}
