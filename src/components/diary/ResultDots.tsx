import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Row } from "@/components/ui/Row";
import { colors, spacing } from "@/constants/theme";
import type { DiaryEntry } from "@/types/diary";
import { listResults } from "@/utils/diaryInsights";

type Props = { entries: readonly DiaryEntry[]; maxCount: number };

/** The latest `maxCount` results, oldest on the left. */
export function ResultDots({ entries, maxCount }: Props) {
  const { t } = useTranslation();
  const results = listResults(entries).slice(0, maxCount).reverse();
  return (
    <Row aria-hidden gap={spacing.xs} style={styles.row}>
      {results.map((result, index) => (
        <Circle
          key={index}
          size={22}
          backgroundColor={result === "win" ? colors.win : colors.overlayLight}
        >
          <AppText
            allowFontScaling={false}
            variant="captionBold"
            color={result === "win" ? "textOnAccent" : "text"}
          >
            {t(`diary.resultGlyphs.${result}`)}
          </AppText>
        </Circle>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexWrap: "wrap" },
});
