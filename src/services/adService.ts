import type { Banner } from "@/types/ads";
import { apiClient } from "./apiClient";

export async function fetchBanner(): Promise<Banner | null> {
  return (await apiClient.get<Banner | null>("/ads/banner")).data;
}
