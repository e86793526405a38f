import type { Schemas } from "./api";

/** The payload of each event that the server emits. */
export type ServerEvents = {
  "game:updated": Schemas["GameUpdatedEvent"];
};

/** The payload and the acknowledged result of each event that the app emits. */
export type ClientEvents = {
  [event: string]: { payload: unknown; result: unknown };
};
