import type { Schemas } from "./api";

export type Language = Schemas["Language"];
