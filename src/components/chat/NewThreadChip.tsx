import { AddIcon } from "@solar-icons/react-native/linear/add";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RulesSheet } from "@/components/community/RulesSheet";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { MAX_THREAD_TITLE_LENGTH } from "@/constants/chat";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useGatedAction, useSignInGate } from "@/hooks/useGatedAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRulesGate } from "@/hooks/useRulesGate";
import { useSuspendedUntil } from "@/hooks/useSuspension";
import { useCreateThread } from "@/hooks/useThreads";
import type { NewThread } from "@/types/chat";

type Props = {
  gameId: string;
  /** Sign-in reloads the room's schedule, and the chip must stay mounted to resume afterwards. */
  isRoomOpen: boolean;
  onCreated: (threadId: string) => void;
};

/** Each title has its own id, so that submitting it again after a failure creates one thread. */
function createDraft(title = ""): NewThread {
  return { id: randomUUID(), title };
}

export function NewThreadChip({ gameId, isRoomOpen, onCreated }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isSuspended = useSuspendedUntil() !== null;
  const isOnline = useIsOnline();
  const { runAfterAcceptance, rulesSheetProps } = useRulesGate();
  const creation = useCreateThread(gameId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draft, setDraft] = useState(createDraft);

  const openSheet = useGatedAction(useSignInGate(), () => {
    creation.reset();
    runAfterAcceptance(() => setIsSheetOpen(true));
  });

  function submitDraft(): void {
    creation.mutate(draft, {
      onSuccess: (thread) => {
        setIsSheetOpen(false);
        setDraft(createDraft());
        onCreated(thread.id);
      },
    });
  }

  if (!isRoomOpen || isSuspended) return null;
  return (
    <>
      <Chip
        icon={AddIcon}
        label={t("chat.threads.add")}
        aria-label={t("chat.threads.start")}
        onPress={openSheet}
      />
      <Sheet
        visible={isSheetOpen}
        title={t("chat.threads.start")}
        onClose={() => setIsSheetOpen(false)}
      >
        <TextField
          autoFocus
          showCounter
          label={t("chat.threads.title")}
          placeholder={t("chat.threads.placeholder")}
          hint={t("chat.threads.hint")}
          error={creation.isError ? getErrorMessage(creation.error) : undefined}
          maxLength={MAX_THREAD_TITLE_LENGTH}
          value={draft.title}
          onChangeText={(title) => setDraft(createDraft(title))}
        />
        <OfflineNotice message={t("chat.composer.offline")} />
        <Button
          label={t("chat.threads.create")}
          loading={creation.isPending}
          disabled={!isOnline || draft.title.trim() === ""}
          onPress={submitDraft}
        />
      </Sheet>
      <RulesSheet {...rulesSheetProps} />
    </>
  );
}
