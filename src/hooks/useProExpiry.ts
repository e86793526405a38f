import { useEffect } from "react";
import { revalidatePro } from "@/services/proExpiry";
import { useAuthStore } from "@/stores/authStore";
import { useAdapters } from "./useAdapters";
import { useNow } from "./useNow";

/** Keeps the stored `is_pro` from outliving `pro_until`, so that no screen has to compare dates. */
export function useProExpiry(): void {
  const { billing } = useAdapters();
  const now = useNow();
  const proUntil = useAuthStore(({ account }) => (account?.is_pro ? account.pro_until : null));
  const isOverdue = proUntil !== null && now >= new Date(proUntil);
  useEffect(() => {
    if (isOverdue) void revalidatePro(billing);
  }, [billing, isOverdue]);
}
