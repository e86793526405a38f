import { CrownIcon } from "@solar-icons/react-native/bold/crown";
import { CheckCircleIcon } from "@solar-icons/react-native/linear/check-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ComposerBar } from "@/components/community/ComposerBar";
import { ComposerInput } from "@/components/community/ComposerInput";
import { RulesSheet } from "@/components/community/RulesSheet";
import { SuspendedNotice } from "@/components/community/SuspendedNotice";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { FieldError } from "@/components/ui/TextField";
import { MAX_SWAP_TEXT_LENGTH } from "@/constants/swap";
import { useIsPro } from "@/hooks/useCurrentUser";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRulesGate } from "@/hooks/useRulesGate";
import { useSuspendedUntil } from "@/hooks/useSuspension";
import { useCreateComment } from "@/hooks/useSwap";
import { setCommentDraft, useCommentDraftStore } from "@/stores/commentDraftStore";
import type { Listing } from "@/types/swap";
import { openPaywall } from "@/utils/navigation";

/** The comment composer, or the reason why the current user cannot comment. */
export function CommentBar({ listing, onSent }: { listing: Listing; onSent: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const restrictionNotice = useRestrictionNotice(listing);
  const { runAfterAcceptance, rulesSheetProps } = useRulesGate();
  const creation = useCreateComment(listing.id);
  const draft = useCommentDraftStore((drafts) => drafts[listing.id]);
  const hasDraftFailed = creation.isError && creation.variables === draft;

  function sendDraft(): void {
    if (draft) creation.mutate(draft, { onSuccess: onSent });
  }

  if (restrictionNotice && !draft) return <ComposerBar>{restrictionNotice}</ComposerBar>;
  return (
    <ComposerBar>
      {restrictionNotice ?? (
        <>
          <OfflineNotice message={t("swap.comments.offline")} />
          {hasDraftFailed && <FieldError message={getErrorMessage(creation.error)} />}
        </>
      )}
      <ComposerInput
        label={t("swap.comments.placeholder")}
        value={draft?.text ?? ""}
        maxLength={MAX_SWAP_TEXT_LENGTH}
        disabled={!isOnline || restrictionNotice !== null}
        sending={creation.isPending}
        onChangeText={(text) => setCommentDraft(listing.id, text)}
        onSend={() => runAfterAcceptance(sendDraft)}
      />
      <RulesSheet {...rulesSheetProps} />
    </ComposerBar>
  );
}

function useRestrictionNotice(listing: Listing): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const suspendedUntil = useSuspendedUntil();
  if (suspendedUntil) return <SuspendedNotice suspendedUntil={suspendedUntil} />;
  if (listing.status !== "open") {
    return <NoticeStrip icon={CheckCircleIcon} message={t("errors.listing_closed")} />;
  }
  if (isPro) return null;
  return (
    <NoticeStrip
      tone="accent"
      icon={CrownIcon}
      message={t("swap.comments.proOnly")}
      action={{ label: t("common.getPro"), onPress: () => openPaywall("swap") }}
    />
  );
}
