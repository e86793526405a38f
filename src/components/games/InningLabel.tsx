import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { type ColorName, colors, spacing } from "@/constants/theme";
import type { GameSituation } from "@/types/games";
import { formatInning, formatSituationInning } from "@/utils/gameText";

const ARROW_PATHS = { top: "M5 0l5 9H0z", bottom: "M5 9l5-9H0z" };

type Props = { situation: GameSituation; short?: boolean; color?: ColorName };

export function InningLabel({ situation, short = false, color = "text" }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.xs}>
      <Svg width={10} height={9}>
        <Path d={ARROW_PATHS[situation.half]} fill={colors[color]} />
      </Svg>
      <AppText compact variant="secondaryBold" color={color}>
        {short ? formatInning(t, situation.inning) : formatSituationInning(t, situation)}
      </AppText>
    </Row>
  );
}
