import { BoltIcon } from "@solar-icons/react-native/linear/bolt";
import { ClockCircleIcon } from "@solar-icons/react-native/linear/clock-circle";
import { CupStarIcon } from "@solar-icons/react-native/linear/cup-star";
import { FlagIcon } from "@solar-icons/react-native/linear/flag";
import { MedalStarIcon } from "@solar-icons/react-native/linear/medal-star";
import { MedicalKitIcon } from "@solar-icons/react-native/linear/medical-kit";
import { TargetIcon } from "@solar-icons/react-native/linear/target";
import { TransferHorizontalIcon } from "@solar-icons/react-native/linear/transfer-horizontal";
import { UsersGroupRoundedIcon } from "@solar-icons/react-native/linear/users-group-rounded";
import type { IconComponent } from "@/components/ui/Icon";
import type { AlertCategory } from "@/types/alerts";

export const CATEGORY_ICONS: Record<AlertCategory, IconComponent> = {
  team_score: BoltIcon,
  opponent_score: TargetIcon,
  lead_change: TransferHorizontalIcon,
  game_start: ClockCircleIcon,
  game_end: FlagIcon,
  champion: CupStarIcon,
  playoffs: MedalStarIcon,
  trades: UsersGroupRoundedIcon,
  injuries: MedicalKitIcon,
};
