import { TrashBinMinimalisticIcon } from "@solar-icons/react-native/linear/trash-bin-minimalistic";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { useLanguage } from "@/hooks/useLanguage";
import { useRemoveThemeDay } from "@/hooks/useModerator";
import { useTeamName } from "@/hooks/useTeamName";
import { showSnackbar } from "@/stores/snackbarStore";
import type { ScheduleEntry } from "@/types/schedule";
import { formatShortDate } from "@/utils/dateTime";

export function ThemeDayList({ entries }: { entries: ScheduleEntry[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const getTeamName = useTeamName();
  const removal = useRemoveThemeDay();
  const [entryToClear, setEntryToClear] = useState<ScheduleEntry | null>(null);
  const themedEntries = entries.filter((entry) => entry.theme_day);
  const describeEntry = ({ date, home_team_id }: ScheduleEntry) =>
    `${formatShortDate(date, language)} · ${getTeamName(home_team_id)}`;

  return (
    <>
      {themedEntries.length === 0 && (
        <AppText color="textMuted">{t("moderator.themeDays.noUpcoming")}</AppText>
      )}
      <ListGroup>
        {themedEntries.map((entry) => (
          <ListRow
            key={`${entry.game_id}-${entry.date}`}
            leading={<TeamBadge teamId={entry.home_team_id} size={32} />}
            title={entry.theme_day ?? ""}
            subtitle={describeEntry(entry)}
            trailing={
              <IconButton
                icon={TrashBinMinimalisticIcon}
                color="textMuted"
                label={t("moderator.themeDays.remove", {
                  title: entry.theme_day,
                  date: formatShortDate(entry.date, language),
                })}
                onPress={() => setEntryToClear(entry)}
              />
            }
          />
        ))}
      </ListGroup>
      {entryToClear && (
        <MutationDialog
          danger
          title={t("moderator.themeDays.removeTitle")}
          message={`${entryToClear.theme_day}\n${describeEntry(entryToClear)}`}
          confirmLabel={t("common.remove")}
          mutation={removal}
          variables={{ teamId: entryToClear.home_team_id, date: entryToClear.date }}
          onSuccess={() => showSnackbar(t("moderator.actions.remove_theme_day"))}
          onClose={() => setEntryToClear(null)}
        />
      )}
    </>
  );
}
