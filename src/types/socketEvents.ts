import type { Schemas } from "./api";

/** The payload of each event that the server emits. */
export type ServerEvents = {
  "game:updated": Schemas["GameUpdatedEvent"];
  "message:new": Schemas["NewMessagesEvent"];
  "message:state": Schemas["MessageStateEvent"];
  "room:closed": Schemas["RoomReference"];
  "thread:state": Schemas["ThreadStateEvent"];
};

/** The payload and the acknowledged result of each event that the app emits. */
export type ClientEvents = {
  "room:join": { payload: Schemas["RoomReference"]; result: null };
  "room:leave": { payload: Schemas["RoomReference"]; result: null };
  "message:send": { payload: Schemas["NewMessage"]; result: Schemas["SendReceipt"] };
};
