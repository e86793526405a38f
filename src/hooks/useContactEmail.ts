import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";
import { fetchContactEmail } from "@/services/legalService";

const PERSIST_MS = 30 * millisecondsInDay;

export function useContactEmail(): UseQueryResult<string> {
  return useQuery({
    queryKey: ["contact-email"],
    queryFn: fetchContactEmail,
    staleTime: millisecondsInDay,
    gcTime: Infinity,
    meta: { persistMs: PERSIST_MS },
  });
}
