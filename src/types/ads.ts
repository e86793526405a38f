import type { Schemas } from "./api";

export type Banner = Schemas["Banner"];
export type SponsorAd = Schemas["SponsorAd"];
