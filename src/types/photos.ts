import type { Schemas } from "./api";

export type SignedPhoto = Schemas["SignedPhoto"];

export type PhotoSize = "thumbnail" | "full";

/** A downsized JPEG in a temporary file. `key` identifies it on the phone and on the server. */
export type PickedPhoto = { key: string; uri: string };

/** A saved photo, which has only a key, or one that was just picked. */
export type PhotoReference = { key: string; uri?: string };
