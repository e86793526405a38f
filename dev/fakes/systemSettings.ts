import type { SystemSettings } from "@/adapters/systemSettings";
import { showSnackbar } from "@/stores/snackbarStore";

export const fakeSystemSettings: SystemSettings = {
  async openAppSettings() {
    showSnackbar("Stand-in: the phone's settings opened", { tone: "info" });
  },
};
