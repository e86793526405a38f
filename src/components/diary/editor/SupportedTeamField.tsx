import { FlagIcon } from "@solar-icons/react-native/linear/flag";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectChip } from "@/components/ui/SelectChip";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { useTeamName } from "@/hooks/useTeamName";
import { type FieldProps, FieldRow } from "./FieldRow";

export function SupportedTeamField({ control }: FieldProps) {
  const { t } = useTranslation();
  const getTeamName = useTeamName();
  const game = useWatch({ control, name: "game" });
  const { field } = useController({ control, name: "supported_team_id" });
  const teamIds = [game.away_team_id, game.home_team_id, null];

  return (
    <FieldRow icon={FlagIcon} label={t("diary.fields.supportedTeam")}>
      <SelectChip
        title={t("diary.fields.supportedTeam")}
        options={teamIds.map((teamId) => ({
          value: teamId,
          label: teamId ? getTeamName(teamId) : t("diary.neutral"),
          description: teamId ? undefined : t("diary.editor.neutralHint"),
          leading: <TeamBadge teamId={teamId} />,
        }))}
        value={teamIds.includes(field.value) ? field.value : null}
        onChange={field.onChange}
      />
    </FieldRow>
  );
}
