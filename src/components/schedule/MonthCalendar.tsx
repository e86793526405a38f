import { AltArrowLeftIcon } from "@solar-icons/react-native/linear/alt-arrow-left";
import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScheduleCalendar } from "@/hooks/useScheduleCalendar";
import { buildMonthGrid, getMonth, WEEKDAYS } from "@/utils/calendar";
import { formatMonthTitle } from "@/utils/dateTime";
import { DAY_CELL_MIN_HEIGHT, DayCell } from "./DayCell";
import { SwipeablePage } from "./SwipeablePage";

const MAX_WEEK_COUNT = 6;

type Props = {
  calendar: ScheduleCalendar;
  teamId: string | null;
  onDayPress: (date: string) => void;
};

export function MonthCalendar({ calendar, teamId, onDayPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { month, previousMonth, nextMonth, currentDate, selectMonth } = calendar;
  const showPrevious = previousMonth ? () => selectMonth(previousMonth) : undefined;
  const showNext = nextMonth ? () => selectMonth(nextMonth) : undefined;

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <IconButton
          icon={AltArrowLeftIcon}
          label={t("schedule.previousMonth")}
          disabled={!showPrevious}
          onPress={showPrevious}
        />
        <Row aria-live="polite" justify="center" style={styles.column}>
          <AppText compact role="heading" variant="heading" style={styles.title}>
            {formatMonthTitle(calendar.selectedDate, language)}
          </AppText>
          {calendar.isInSeason && month !== getMonth(currentDate) && (
            <Touchable onPress={() => calendar.selectDate(currentDate)} style={styles.todayButton}>
              <Tag label={t("common.today")} />
            </Touchable>
          )}
        </Row>
        <IconButton
          icon={AltArrowRightIcon}
          label={t("schedule.nextMonth")}
          disabled={!showNext}
          onPress={showNext}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            compact
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.column}
          >
            {t(`schedule.weekdays.${weekday}`)}
          </AppText>
        ))}
      </Row>
      <SwipeablePage onPrevious={showPrevious} onNext={showNext}>
        <View style={styles.grid}>
          <MonthGrid calendar={calendar} teamId={teamId} onDayPress={onDayPress} />
        </View>
      </SwipeablePage>
    </Card>
  );
}

function MonthGrid({ calendar, teamId, onDayPress }: Props) {
  return buildMonthGrid(calendar.month).map((week, weekIndex) => (
    <Row key={weekIndex} gap={0} align="stretch" style={styles.week}>
      {week.map((date, dayIndex) => (
        <View key={date ?? dayIndex} style={styles.column}>
          {date && (
            <DayCell
              date={date}
              games={calendar.gamesByDate.get(date)}
              teamId={teamId}
              isToday={date === calendar.currentDate}
              isSelected={date === calendar.selectedDate}
              onSelect={onDayPress}
            />
          )}
        </View>
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.xs, paddingBottom: spacing.sm },
  // Every month has the same height, so that changing the month does not move the games below.
  grid: { minHeight: MAX_WEEK_COUNT * DAY_CELL_MIN_HEIGHT },
  week: { flexGrow: 1 },
  column: { flex: 1 },
  title: { flexShrink: 1 },
  todayButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
});
