import type { ReportRequest } from "@/types/moderation";
import { apiClient } from "./apiClient";

export async function createReport(request: ReportRequest): Promise<void> {
  await apiClient.post("/reports", request);
}
