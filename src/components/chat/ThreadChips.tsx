import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import type { Thread } from "@/types/chat";

type Props = {
  threads: readonly Thread[];
  /** Null selects the game's own room. */
  selectedId: string | null;
  onSelect: (threadId: string | null) => void;
  /** Follows the threads. */
  children: ReactNode;
};

export function ThreadChips({ threads, selectedId, onSelect, children }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={t("chat.threads.gameRoom")}
        selected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {threads.map(({ id, title }) => (
        <Chip
          key={id}
          label={`# ${title ?? t("chat.deleted")}`}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
