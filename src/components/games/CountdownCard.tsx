import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import { useNow } from "@/hooks/useNow";

export function CountdownCard({ startTime }: { startTime: string }) {
  const { t } = useTranslation();
  const minuteCount = differenceInMinutes(startTime, useNow(), { roundingMethod: "ceil" });

  if (minuteCount <= 0) {
    return (
      <Card style={styles.card}>
        <AppText variant="heading" color="accent">
          {t("games.countdown.soon")}
        </AppText>
      </Card>
    );
  }

  const parts = [
    { unit: "days", amount: Math.floor(minuteCount / minutesInDay) },
    { unit: "hours", amount: Math.floor((minuteCount % minutesInDay) / minutesInHour) },
    { unit: "minutes", amount: minuteCount % minutesInHour },
  ] as const;
  return (
    <Card accessible style={styles.card}>
      <AppText variant="secondary" color="textSecondary">
        {t("games.countdown.title")}
      </AppText>
      <Row gap={spacing.md}>
        {parts
          .filter(({ amount }) => amount > 0)
          .map(({ unit, amount }) => (
            <Row key={unit} align="baseline" gap={spacing.xs}>
              <AppText variant="numeralLarge" color="accent">
                {amount}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`games.countdown.${unit}`)}
              </AppText>
            </Row>
          ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
});
