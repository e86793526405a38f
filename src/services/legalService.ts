import type { LegalDocument } from "@/types/account";
import type { Schemas } from "@/types/api";
import type { Language } from "@/types/language";
import { apiClient } from "./apiClient";

export async function fetchContactEmail(): Promise<string> {
  return (await apiClient.get<Schemas["ContactDetails"]>("/contact")).data.email;
}

export function getLegalPageUrl(document: LegalDocument, language: Language): string {
  return apiClient.getUri({ url: `/legal/${language}/${document}` });
}
