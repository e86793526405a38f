import { StarIcon } from "@solar-icons/react-native/bold/star";
import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { AltArrowLeftIcon } from "@solar-icons/react-native/linear/alt-arrow-left";
import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import { type ColorName, sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { ScheduleCalendar } from "@/hooks/useScheduleCalendar";
import { buildMonthGrid, getMonth, WEEKDAYS } from "@/utils/calendar";
import { formatMonthTitle } from "@/utils/dateTime";
import { DayCell } from "./DayCell";
import { SwipeablePage } from "./SwipeablePage";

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
        <Row justify="center" style={styles.column}>
          <AppText compact role="heading" aria-live="polite" variant="heading" style={styles.title}>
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
        <MonthGrid calendar={calendar} teamId={teamId} onDayPress={onDayPress} />
      </SwipeablePage>
      <Row aria-hidden gap={spacing.lg} justify="center" style={styles.legend}>
        <LegendItem icon={StarIcon} color="accent" label={t("common.themeDay")} />
        <LegendItem icon={TicketIcon} color="win" label={t("schedule.inDiary")} />
      </Row>
    </Card>
  );
}

function MonthGrid({ calendar, teamId, onDayPress }: Props) {
  return buildMonthGrid(calendar.month).map((week, weekIndex) => (
    <Row key={weekIndex} gap={0} align="stretch">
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

type LegendItemProps = { icon: IconComponent; color: ColorName; label: string };

function LegendItem({ icon, color, label }: LegendItemProps) {
  return (
    <Row gap={spacing.xs}>
      <Icon icon={icon} color={color} size={12} />
      <AppText compact variant="caption" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, padding: spacing.xs },
  column: { flex: 1 },
  title: { flexShrink: 1 },
  todayButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  legend: { paddingBottom: spacing.xs },
});
