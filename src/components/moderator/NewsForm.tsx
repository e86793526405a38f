import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { DiscardChangesGuard } from "@/components/ui/DiscardChangesGuard";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextField } from "@/components/ui/FormTextField";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { StackHeader } from "@/components/ui/StackHeader";
import { TEAMS } from "@/constants/teams";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePublishNews } from "@/hooks/useModerator";
import { useTeamName } from "@/hooks/useTeamName";
import { showSnackbar } from "@/stores/snackbarStore";
import type { NewsDraft } from "@/types/moderation";
import { goBack } from "@/utils/navigation";
import { ChipField } from "./ChipField";

const CATEGORIES = ["trade", "injury", "playoffs", "champion"] as const;
const TITLE_PROPS = { maxLength: 100 };
const BODY_PROPS = { maxLength: 500, multiline: true };
const EMPTY_DRAFT: NewsDraft = {
  category: "trade",
  team_id: null,
  title_zh: "",
  body_zh: "",
  title_en: "",
  body_en: "",
};

export function NewsForm() {
  const { t } = useTranslation();
  const getTeamName = useTeamName();
  const isOnline = useIsOnline();
  const publication = usePublishNews();
  const [draftToConfirm, setDraftToConfirm] = useState<NewsDraft | null>(null);
  const { control, formState, handleSubmit } = useForm({ defaultValues: EMPTY_DRAFT });
  const { field: category } = useController({ control, name: "category" });
  const { field: team } = useController({ control, name: "team_id" });

  const footer = (
    <>
      <OfflineNotice message={t("community.form.offline")} />
      <Button
        label={t("moderator.publish")}
        disabled={!isOnline}
        onPress={handleSubmit((draft) => setDraftToConfirm(draft))}
      />
    </>
  );

  return (
    <FormScreen header={<StackHeader modal title={t("moderator.news.title")} />} footer={footer}>
      <ChipField
        label={t("moderator.news.category")}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`news.categories.${value}`),
        }))}
        selectedValues={[category.value]}
        onPress={category.onChange}
      />
      <ChipField
        label={t("moderator.news.team")}
        options={TEAMS.map(({ id }) => ({ value: id, label: getTeamName(id) }))}
        selectedValues={[team.value]}
        onPress={(teamId) => team.onChange(teamId === team.value ? null : teamId)}
      />
      <FormTextField
        control={control}
        name="title_zh"
        label={t("moderator.news.title_zh")}
        requiredMessage={t("moderator.news.titleRequired")}
        {...TITLE_PROPS}
      />
      <FormTextField
        control={control}
        name="body_zh"
        label={t("moderator.news.body_zh")}
        {...BODY_PROPS}
      />
      <FormTextField
        control={control}
        name="title_en"
        label={t("moderator.news.title_en")}
        hint={t("moderator.news.englishHint")}
        {...TITLE_PROPS}
      />
      <FormTextField
        control={control}
        name="body_en"
        label={t("moderator.news.body_en")}
        {...BODY_PROPS}
      />
      {draftToConfirm && (
        <MutationDialog
          title={t("moderator.news.confirmTitle")}
          message={draftToConfirm.title_zh}
          confirmLabel={t("moderator.publish")}
          mutation={publication}
          variables={draftToConfirm}
          onSuccess={() => {
            goBack();
            showSnackbar(t("moderator.actions.publish_news"));
          }}
          onClose={() => setDraftToConfirm(null)}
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
