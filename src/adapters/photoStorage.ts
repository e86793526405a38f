/** The phone's own copies of photos, by key. A URI is valid only until the app is next started. */
export type PhotoStorage = {
  savePhoto: (key: string, sourceUri: string) => Promise<void>;
  findPhotoUri: (key: string) => Promise<string | null>;
  /** Does nothing if the phone has no copy. */
  deletePhoto: (key: string) => Promise<void>;
  /** Returns the `FormData` value that uploads the JPEG at `uri`. */
  createFormPart: (uri: string) => Promise<Blob>;
};
