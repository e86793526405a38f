import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { colors } from "@/constants/theme";
import type { DiaryOutcome } from "@/types/diary";

const RESULT_COLORS = { win: "win", loss: "loss", tie: "textSecondary" } as const;

type Props = { outcome: DiaryOutcome; large?: boolean };

export function OutcomeStamp({ outcome, large = false }: Props) {
  const { t } = useTranslation();
  if (outcome === "none") return null;

  const color = RESULT_COLORS[outcome];
  const ringColor = { borderColor: colors[color] };
  const glyph = (
    <AppText allowFontScaling={false} variant={large ? "subtitle" : "bodyBold"} color={color}>
      {t(`diary.resultGlyphs.${outcome}`)}
    </AppText>
  );
  return (
    <Circle
      accessible
      role="img"
      aria-label={t(`diary.results.${outcome}`)}
      size={large ? 56 : 34}
      backgroundColor={colors.surface}
      style={[styles.stamp, ringColor]}
    >
      {large ? (
        <Circle size={46} style={[styles.innerRing, ringColor]}>
          {glyph}
        </Circle>
      ) : (
        glyph
      )}
    </Circle>
  );
}

const styles = StyleSheet.create({
  stamp: { borderWidth: 2, transform: [{ rotate: "-12deg" }] },
  innerRing: { borderWidth: 1 },
});
