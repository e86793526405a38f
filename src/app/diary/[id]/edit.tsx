import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { DiaryEditor } from "@/components/diary/editor/DiaryEditor";
import { MissingEntry } from "@/components/diary/entry/MissingEntry";
import { useDiaryEntry } from "@/hooks/useDiary";
import { buildDraft } from "@/utils/diaryEntries";

export default function EditDiaryEntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useDiaryEntry(id);
  // The editor keeps the first version that it sees, whatever a sync changes or deletes meanwhile.
  const [original, setOriginal] = useState(entry);
  if (entry && !original) setOriginal(entry);

  if (!original) return <MissingEntry />;
  return <DiaryEditor initialDraft={buildDraft(original)} original={original} />;
}
