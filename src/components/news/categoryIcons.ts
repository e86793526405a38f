import { AdhesivePlasterIcon } from "@solar-icons/react-native/bold/adhesive-plaster";
import { CupStarIcon } from "@solar-icons/react-native/bold/cup-star";
import { MedalStarIcon } from "@solar-icons/react-native/bold/medal-star";
import { TransferHorizontalIcon } from "@solar-icons/react-native/bold/transfer-horizontal";
import type { IconComponent } from "@/components/ui/Icon";
import type { NewsCategory } from "@/types/news";

export const CATEGORY_ICONS: Record<NewsCategory, IconComponent> = {
  champion: CupStarIcon,
  playoffs: MedalStarIcon,
  trade: TransferHorizontalIcon,
  injury: AdhesivePlasterIcon,
};
