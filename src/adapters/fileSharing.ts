type SharedFile = {
  name: string;
  mimeType: "text/csv" | "image/png";
  content: string;
  encoding: "utf8" | "base64";
};

export type FileSharing = {
  /** Offers `file` in the phone's share sheet. Resolves when the sheet closes, used or not. */
  shareFile: (file: SharedFile) => Promise<void>;
};
