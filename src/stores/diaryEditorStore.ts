import { create } from "zustand";
import type { DiaryGame } from "@/types/diary";

/** Hands a whole game to the new-entry screen, which could not fetch it by id while offline. */
export const useDiaryEditorStore = create<{ initialGame: DiaryGame | null }>(() => ({
  initialGame: null,
}));
