import { ArmchairIcon } from "@solar-icons/react-native/bold/armchair";
import { BoltIcon } from "@solar-icons/react-native/bold/bolt";
import { BusIcon } from "@solar-icons/react-native/bold/bus";
import { CityIcon } from "@solar-icons/react-native/bold/city";
import { ConfettiIcon } from "@solar-icons/react-native/bold/confetti";
import { CrownIcon } from "@solar-icons/react-native/bold/crown";
import { CupStarIcon } from "@solar-icons/react-native/bold/cup-star";
import { FireIcon } from "@solar-icons/react-native/bold/fire";
import { FlagIcon } from "@solar-icons/react-native/bold/flag";
import { MapPointIcon } from "@solar-icons/react-native/bold/map-point";
import { MedalRibbonStarIcon } from "@solar-icons/react-native/bold/medal-ribbon-star";
import { MedalStarIcon } from "@solar-icons/react-native/bold/medal-star";
import { MoonStarsIcon } from "@solar-icons/react-native/bold/moon-stars";
import { RoutingIcon } from "@solar-icons/react-native/bold/routing";
import { SignpostIcon } from "@solar-icons/react-native/bold/signpost";
import { StarIcon } from "@solar-icons/react-native/bold/star";
import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { WaterSunIcon } from "@solar-icons/react-native/bold/water-sun";
import type { IconComponent } from "@/components/ui/Icon";
import type { AchievementCode } from "@/types/checkIns";

export const ACHIEVEMENT_ICONS: Record<AchievementCode, IconComponent> = {
  check_ins_1: FlagIcon,
  check_ins_5: TicketIcon,
  check_ins_10: ArmchairIcon,
  check_ins_30: MedalRibbonStarIcon,
  check_ins_60: CrownIcon,
  venues_3: SignpostIcon,
  venues_5: MapPointIcon,
  all_home_venues: RoutingIcon,
  east_coast: WaterSunIcon,
  taipei_dome: CityIcon,
  away_game: BusIcon,
  theme_day: StarIcon,
  opening_day: ConfettiIcon,
  playoff_game: MedalStarIcon,
  taiwan_series_game: CupStarIcon,
  extra_innings: MoonStarsIcon,
  walk_off_win: BoltIcon,
  win_streak_3: FireIcon,
};
