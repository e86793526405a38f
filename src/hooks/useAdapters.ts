import { use } from "react";
import { type Adapters, AdaptersContext } from "@/adapters/adapters";

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error("useAdapters was called outside AdaptersContext");
  return adapters;
}
