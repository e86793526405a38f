import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";
import { fetchContactEmail } from "@/services/legalService";
import { buildPersistenceOptions } from "@/services/queryClient";

const PERSIST_DAYS = 30;

export function useContactEmail(): UseQueryResult<string> {
  return useQuery({
    queryKey: ["contact-email"],
    queryFn: fetchContactEmail,
    staleTime: millisecondsInDay,
    ...buildPersistenceOptions(PERSIST_DAYS),
  });
}
