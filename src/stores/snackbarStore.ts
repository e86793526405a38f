import { create } from "zustand";

export type Snackbar = {
  id: number;
  message: string;
  tone: "success" | "error" | "info";
  action?: { label: string; onPress: () => void };
};

export const useSnackbarStore = create<{ snackbar: Snackbar | null }>(() => ({ snackbar: null }));

let lastSnackbarId = 0;

/** Shows `message`, replacing the current snackbar. */
export function showSnackbar(
  message: string,
  { tone = "success", action }: Partial<Pick<Snackbar, "tone" | "action">> = {},
): void {
  lastSnackbarId += 1;
  useSnackbarStore.setState({ snackbar: { id: lastSnackbarId, message, tone, action } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}
