import { useMutation } from "@tanstack/react-query";
import { createReport } from "@/services/reportService";
import { refreshProfileAfterRefusal } from "./useSuspension";

export function useCreateReport() {
  return useMutation({ mutationFn: createReport, onError: refreshProfileAfterRefusal });
}
