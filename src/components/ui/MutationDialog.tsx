import type { UseMutationResult } from "@tanstack/react-query";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { ConfirmDialog } from "./ConfirmDialog";

type Props<Result, Variables> = {
  title: string;
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  mutation: UseMutationResult<Result, unknown, Variables>;
  variables: Variables;
  onSuccess?: (result: Result) => void;
  onClose: () => void;
};

/** Asks before it runs `mutation`. It closes on success, and stays open to show a failure. */
export function MutationDialog<Result, Variables>({
  mutation,
  variables,
  onSuccess,
  onClose,
  ...dialogProps
}: Props<Result, Variables>) {
  const getErrorMessage = useErrorMessage();

  function handleSuccess(result: Result): void {
    onClose();
    onSuccess?.(result);
  }

  function handleCancel(): void {
    // The request cannot be recalled, so the dialog stays to show its result.
    if (mutation.isPending) return;
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      loading={mutation.isPending}
      error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
      onCancel={handleCancel}
      {...dialogProps}
    />
  );
}
