import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharing } from "@/adapters/fileSharing";

export const deviceFileSharing: FileSharing = {
  async shareFile({ name, mimeType, content, encoding }) {
    // The file stays in the cache, because an Android app can read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
};
