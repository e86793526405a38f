import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { DiscardChangesGuard } from "@/components/ui/DiscardChangesGuard";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextField } from "@/components/ui/FormTextField";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { QueryState } from "@/components/ui/QueryState";
import { StackHeader } from "@/components/ui/StackHeader";
import { FieldError } from "@/components/ui/TextField";
import { TEAMS } from "@/constants/teams";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLanguage } from "@/hooks/useLanguage";
import { usePublishThemeDays } from "@/hooks/useModerator";
import { useTeamName } from "@/hooks/useTeamName";
import { useUpcomingEntries } from "@/hooks/useUpcomingEntries";
import { showSnackbar } from "@/stores/snackbarStore";
import type { ThemeDayDraft } from "@/types/moderation";
import { formatShortDate } from "@/utils/dateTime";
import { goBack } from "@/utils/navigation";
import { ChipField } from "./ChipField";

const MAX_TITLE_LENGTH = 60;
const MAX_DATE_COUNT = 14;
const EMPTY_DRAFT: ThemeDayDraft = { title: "", team_id: "", dates: [] };

export function ThemeDayForm() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const getTeamName = useTeamName();
  const isOnline = useIsOnline();
  const publication = usePublishThemeDays();
  const { control, formState, handleSubmit } = useForm({ defaultValues: EMPTY_DRAFT });
  const { field: team } = useController({
    control,
    name: "team_id",
    rules: { required: t("moderator.themeDays.teamRequired") },
  });
  const { field: dates } = useController({
    control,
    name: "dates",
    rules: {
      required: t("moderator.themeDays.datesRequired"),
      validate: ({ length }) =>
        length <= MAX_DATE_COUNT ||
        t("moderator.themeDays.tooManyDates", { count: MAX_DATE_COUNT }),
    },
  });

  function handleSuccess(): void {
    goBack();
    showSnackbar(t("moderator.actions.set_theme_days"));
  }

  const footer = (
    <>
      <OfflineNotice message={t("community.form.offline")} />
      {publication.isError && <FieldError message={getErrorMessage(publication.error)} />}
      <Button
        label={t("moderator.publish")}
        loading={publication.isPending}
        disabled={!isOnline}
        onPress={handleSubmit((draft) => publication.mutate(draft, { onSuccess: handleSuccess }))}
      />
    </>
  );

  return (
    <FormScreen
      header={<StackHeader modal title={t("moderator.themeDays.title")} />}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("moderator.themeDays.name")}
        placeholder={t("moderator.themeDays.namePlaceholder")}
        requiredMessage={t("moderator.themeDays.nameRequired")}
        maxLength={MAX_TITLE_LENGTH}
      />
      <ChipField
        label={t("moderator.themeDays.team")}
        options={TEAMS.map(({ id }) => ({ value: id, label: getTeamName(id) }))}
        selectedValues={[team.value]}
        error={formState.errors.team_id?.message}
        onPress={(teamId) => {
          if (teamId !== team.value) dates.onChange([]);
          team.onChange(teamId);
        }}
      />
      {team.value !== "" && (
        <HomeDateField
          teamId={team.value}
          value={dates.value}
          error={formState.errors.dates?.message}
          onChange={dates.onChange}
        />
      )}
      <DiscardChangesGuard
        enabled={formState.isDirty && (publication.isIdle || publication.isError)}
        title={t("community.form.discardTitle")}
        message={t("community.form.discardMessage")}
      />
    </FormScreen>
  );
}

type HomeDateFieldProps = {
  teamId: string;
  value: string[];
  error?: string;
  onChange: (dates: string[]) => void;
};

function HomeDateField({ teamId, value, error, onChange }: HomeDateFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useUpcomingEntries();
  const homeEntries = query.data?.filter((entry) => entry.home_team_id === teamId);
  const homeDates = [...new Set(homeEntries?.map((entry) => entry.date))];
  if (homeEntries?.length === 0) return <NoticeStrip message={t("moderator.themeDays.noDates")} />;
  return (
    <QueryState query={query}>
      {() => (
        <ChipField
          label={t("moderator.themeDays.dates")}
          options={homeDates.map((date) => ({
            value: date,
            label: formatShortDate(date, language),
          }))}
          selectedValues={value}
          error={error}
          onPress={(date) =>
            onChange(
              value.includes(date) ? value.filter((other) => other !== date) : [...value, date],
            )
          }
        />
      )}
    </QueryState>
  );
}
