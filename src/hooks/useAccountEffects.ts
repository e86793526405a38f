import { type Query, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { refreshCurrentUser, uploadPreferences } from "@/services/accountService";
import { revokePendingTokens } from "@/services/authService";
import { useAuthStore } from "@/stores/authStore";
import { showSnackbar } from "@/stores/snackbarStore";
import { openSignIn } from "@/utils/navigation";
import { useEraseLocalAccount } from "./useAccount";
import { useBackgroundSync } from "./useBackgroundSync";
import { useCurrentUserId } from "./useCurrentUser";
import { useFavoriteTeamId } from "./useFavoriteTeam";
import { useLanguage } from "./useLanguage";

const ACCOUNT_SYNC_KEY = "account-sync";
const SYNC_INTERVAL_MS = 5 * 60_000;

export function useAccountEffects(): void {
  useQueryResetOnUserChange();
  useAccountSync();
  useSessionExpiryPrompt();
  useDeletedAccountErasure();
}

/** Only public data is persisted, so every other query may hold something of one account. */
function isAccountScoped(query: Query): boolean {
  return query.meta?.persistMs === undefined && query.queryKey[0] !== ACCOUNT_SYNC_KEY;
}

function useQueryResetOnUserChange(): void {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  const previousUserId = useRef(userId);
  useEffect(() => {
    if (previousUserId.current === userId) return;
    previousUserId.current = userId;
    void queryClient.resetQueries({ predicate: isAccountScoped });
  }, [queryClient, userId]);
}

function useAccountSync(): void {
  const userId = useCurrentUserId();
  const favoriteTeamId = useFavoriteTeamId();
  const language = useLanguage();
  useBackgroundSync(
    [ACCOUNT_SYNC_KEY, userId, favoriteTeamId, language],
    async () => {
      await refreshCurrentUser();
      await uploadPreferences(language);
      await revokePendingTokens();
    },
    { staleTime: 0, intervalMs: SYNC_INTERVAL_MS },
  );
}

function useSessionExpiryPrompt(): void {
  const { t } = useTranslation();
  const isSessionExpired = useAuthStore((state) => state.isSessionExpired);
  const showPrompt = useEffectEvent(() =>
    showSnackbar(t("account.expired.prompt"), {
      tone: "info",
      action: { label: t("common.signIn"), onPress: openSignIn },
    }),
  );
  useEffect(() => {
    if (isSessionExpired) showPrompt();
  }, [isSessionExpired]);
}

/** Applies a deletion that was made on another phone or by the operator, or whose response was lost. */
function useDeletedAccountErasure(): void {
  const { t } = useTranslation();
  const deletedAccountId = useAuthStore((state) => state.deletedAccountId);
  const erasure = useEraseLocalAccount();
  const eraseAccount = useEffectEvent((accountId: string) =>
    erasure.mutate(accountId, { onSuccess: () => showSnackbar(t("account.deletion.done")) }),
  );
  useEffect(() => {
    if (deletedAccountId) eraseAccount(deletedAccountId);
  }, [deletedAccountId]);
}
