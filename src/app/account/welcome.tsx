import { UserRoundedIcon } from "@solar-icons/react-native/bold/user-rounded";
import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { DisplayNameForm } from "@/components/account/DisplayNameForm";
import { FormIntro } from "@/components/account/FormIntro";
import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { goBack } from "@/utils/navigation";

/** Asks for a display name after the first sign-in. */
export default function WelcomeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user) return <Redirect href="/sign-in" />;

  return (
    <FormScreen header={<StackHeader modal />}>
      <FormIntro icon={UserRoundedIcon} title={t("account.welcome.title")}>
        {t("account.welcome.message", { name: user.display_name })}
      </FormIntro>
      <DisplayNameForm initialName="" successMessage={t("account.welcome.greeting")} />
      <Button variant="text" label={t("common.skip")} onPress={goBack} />
    </FormScreen>
  );
}
