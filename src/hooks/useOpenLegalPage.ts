import { getLegalPageUrl } from "@/services/legalService";
import type { LegalDocument } from "@/types/account";
import { useLanguage } from "./useLanguage";
import { useOpenUrl } from "./useOpenUrl";

export function useOpenLegalPage(): (document: LegalDocument) => void {
  const language = useLanguage();
  const openUrl = useOpenUrl();
  return (document) => openUrl(getLegalPageUrl(document, language));
}
