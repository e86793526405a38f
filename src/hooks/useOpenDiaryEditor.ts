import { router } from "expo-router";
import { useDiaryEditorStore } from "@/stores/diaryEditorStore";
import type { GameSummary } from "@/types/games";
import { findEntryForGame } from "@/utils/diaryEntries";
import { convertToDiaryGame } from "@/utils/diaryGames";
import { openPaywall } from "@/utils/navigation";
import { useDiaryEntries, useDiaryLimits } from "./useDiary";
import { useGatedAction } from "./useGatedAction";

/**
 * Returns a function that opens the entry for `game`, or starts one; at the free limit it opens the
 * paywall first. Without `game`, the new entry starts at the game picker.
 */
export function useOpenDiaryEditor(): (game?: GameSummary) => void {
  const entries = useDiaryEntries();
  const { canAddEntry } = useDiaryLimits();

  const entryGate = { isAllowed: canAddEntry, openScreen: () => openPaywall("diary_entries") };
  const startEntry = useGatedAction(entryGate, (game?: GameSummary) => {
    useDiaryEditorStore.setState({ initialGame: game ? convertToDiaryGame(game) : null });
    router.push("/diary/new");
  });

  return (game) => {
    const entry = game && findEntryForGame(entries, game);
    if (entry) router.push(`/diary/${entry.id}`);
    else startEntry(game);
  };
}
