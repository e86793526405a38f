import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { DisplayNameForm } from "@/components/account/DisplayNameForm";
import { FormScreen } from "@/components/ui/FormScreen";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { StackHeader } from "@/components/ui/StackHeader";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useLanguage } from "@/hooks/useLanguage";
import { formatNumericDate } from "@/utils/dateTime";

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const user = useCurrentUser();
  if (!user) return <Redirect href="/sign-in" />;

  return (
    <FormScreen header={<StackHeader title={t("account.name.title")} />}>
      <DisplayNameForm initialName={user.display_name} successMessage={t("account.name.saved")} />
      <ListGroup>
        <ListRow title={t("account.name.signedInAs")} subtitle={user.email} />
        <ListRow
          title={t("account.name.memberSince")}
          subtitle={formatNumericDate(user.created_at, language)}
        />
      </ListGroup>
    </FormScreen>
  );
}
