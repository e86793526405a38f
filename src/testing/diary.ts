import { act } from "@testing-library/react-native";
import { getDiary } from "@/services/diary/diaryRegistry";
import { selectAccountId, useAuthStore } from "@/stores/authStore";
import { fakePhotoStorage } from "../../dev/fakes/photoStorage";

/** Returns the diary that the app shows: the signed-in account's, or the guest's. */
export function getCurrentDiary() {
  return getDiary(selectAccountId(useAuthStore.getState()), fakePhotoStorage);
}

export function getDiaryEntries(diary = getCurrentDiary()) {
  return diary.store.getState().entries;
}

export async function storeDiaryEntries(entries, diary = getCurrentDiary()) {
  await act(() => diary.update(() => entries.map((record) => ({ id: record.id, record }))));
}
