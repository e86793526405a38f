import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ComposerBar } from "@/components/community/ComposerBar";
import { ComposerInput } from "@/components/community/ComposerInput";
import { RulesSheet } from "@/components/community/RulesSheet";
import { AppText } from "@/components/ui/AppText";
import { FieldError } from "@/components/ui/TextField";
import { MAX_MESSAGE_LENGTH } from "@/constants/chat";
import { useComposerRestriction, useRemainingMessageCount } from "@/hooks/useComposerRestriction";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useRulesGate } from "@/hooks/useRulesGate";
import { sendDraft } from "@/services/chat/messageSending";
import { clearRefusal, selectOutbox, setDraft, useOutboxStore } from "@/stores/outboxStore";
import type { RoomSchedule } from "@/types/chat";
import { RestrictionNotice } from "./RestrictionNotice";

const MAX_SHOWN_REMAINING_COUNT = 10;

export function Composer({ roomId, schedule }: { roomId: string; schedule?: RoomSchedule }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { draft, refusal } = useOutboxStore((state) => selectOutbox(state, roomId));
  const { runAfterAcceptance, rulesSheetProps } = useRulesGate();
  const restriction = useComposerRestriction(schedule);

  // The restriction explains the refusal, which would be out of date once the restriction ends.
  const isRefusalExplained = restriction !== null && refusal !== null;
  useEffect(() => {
    if (isRefusalExplained) clearRefusal(roomId);
  }, [roomId, isRefusalExplained]);

  return (
    <ComposerBar>
      {restriction ? <RestrictionNotice restriction={restriction} /> : <RemainingCount />}
      {!restriction && refusal !== null && <FieldError message={getErrorMessage(refusal)} />}
      <ComposerInput
        label={t("chat.composer.label")}
        placeholder={t("chat.composer.placeholder")}
        value={draft}
        maxLength={MAX_MESSAGE_LENGTH}
        disabled={restriction !== null}
        onChangeText={(text) => setDraft(roomId, text)}
        onSend={() => runAfterAcceptance(() => void sendDraft(roomId))}
      />
      <RulesSheet {...rulesSheetProps} />
    </ComposerBar>
  );
}

function RemainingCount() {
  const { t } = useTranslation();
  const count = useRemainingMessageCount();
  if (count === null || count > MAX_SHOWN_REMAINING_COUNT) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {t("chat.composer.remaining", { count })}
    </AppText>
  );
}
