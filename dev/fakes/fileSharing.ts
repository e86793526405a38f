import type { FileSharing } from "@/adapters/fileSharing";
import { showSnackbar } from "@/stores/snackbarStore";

/** Downloads the file in a browser, and only names it elsewhere. */
export const fakeFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content, encoding }) {
    if (typeof document === "undefined") {
      showSnackbar(`Stand-in: shared ${name}`, { tone: "info" });
      return;
    }
    const parameter = encoding === "base64" ? "base64" : "charset=utf-8";
    const link = document.createElement("a");
    link.href = `data:${mimeType};${parameter},${encodeURIComponent(content)}`;
    link.download = name;
    link.click();
  },
};
