import { CrownIcon } from "@solar-icons/react-native/bold/crown";
import { CheckCircleIcon } from "@solar-icons/react-native/linear/check-circle";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ComposerBar } from "@/components/community/ComposerBar";
import { ComposerInput } from "@/components/community/ComposerInput";
import { RulesSheet } from "@/components/community/RulesSheet";
import { SuspendedNotice } from "@/components/community/SuspendedNotice";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { FieldError } from "@/components/ui/TextField";
import { MAX_SWAP_TEXT_LENGTH } from "@/constants/swap";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenPaywall } from "@/hooks/useOpenPaywall";
import { useRulesGate } from "@/hooks/useRulesGate";
import { useSuspendedUntil } from "@/hooks/useSuspension";
import { useCreateComment } from "@/hooks/useSwap";
import type { Listing } from "@/types/swap";

/** The comment composer, or the reason why the current user cannot comment. */
export function CommentBar({ listing, onSent }: { listing: Listing; onSent: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const restrictionNotice = useRestrictionNotice(listing);
  const { runAfterAcceptance, rulesSheetProps } = useRulesGate();
  const creation = useCreateComment(listing.id);
  const [text, setText] = useState("");

  function handleSuccess(): void {
    // Text typed during the request is kept.
    setText((currentText) => (currentText === text ? "" : currentText));
    onSent();
  }

  function sendComment(): void {
    // The failed request may have reached the server, so a retry of the same text reuses its id.
    const id =
      creation.isError && creation.variables.text === text ? creation.variables.id : randomUUID();
    creation.mutate({ id, text }, { onSuccess: handleSuccess });
  }

  if (restrictionNotice) return <ComposerBar>{restrictionNotice}</ComposerBar>;
  return (
    <ComposerBar>
      <OfflineNotice message={t("swap.comments.offline")} />
      {creation.isError && <FieldError message={getErrorMessage(creation.error)} />}
      <ComposerInput
        label={t("swap.comments.placeholder")}
        value={text}
        maxLength={MAX_SWAP_TEXT_LENGTH}
        disabled={!isOnline}
        sending={creation.isPending}
        onChangeText={setText}
        onSend={() => runAfterAcceptance(sendComment)}
      />
      <RulesSheet {...rulesSheetProps} />
    </ComposerBar>
  );
}

function useRestrictionNotice(listing: Listing): ReactNode {
  const { t } = useTranslation();
  const isPro = useCurrentUser()?.is_pro ?? false;
  const suspendedUntil = useSuspendedUntil();
  const openPaywall = useOpenPaywall();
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
      action={{ label: t("swap.comments.getPro"), onPress: () => openPaywall("swap") }}
    />
  );
}
