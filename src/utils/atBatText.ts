import type { TFunction } from "i18next";
import type { TrackedPlateAppearance } from "@/types/pitchData";
import { MISSING_VALUE } from "./numberFormat";

/** `許承翰 to 高立辰` */
export function describeMatchup(t: TFunction, { pitcher, batter }: TrackedPlateAppearance): string {
  return t("pitchData.matchup", {
    pitcher: pitcher?.name ?? MISSING_VALUE,
    batter: batter?.name ?? MISSING_VALUE,
  });
}
