import { LetterIcon } from "@solar-icons/react-native/bold/letter";
import { Redirect, router, useLocalSearchParams, useNavigation } from "expo-router";
import { Trans, useTranslation } from "react-i18next";
import { CodeForm } from "@/components/account/CodeForm";
import { FormIntro } from "@/components/account/FormIntro";
import { GuestDiaryNotice } from "@/components/account/GuestDiaryNotice";
import { AppText } from "@/components/ui/AppText";
import { FormScreen } from "@/components/ui/FormScreen";
import { StackHeader } from "@/components/ui/StackHeader";
import { showSnackbar } from "@/stores/snackbarStore";
import type { SignInResult } from "@/types/account";

export default function SignInCodeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, resendAt } = useLocalSearchParams<{ email?: string; resendAt?: string }>();
  if (!email) return <Redirect href="/sign-in" />;

  function handleSignedIn({ user, is_new_user }: SignInResult) {
    if (is_new_user) return router.replace("/account/welcome");
    navigation.getParent()?.goBack();
    showSnackbar(t("signIn.welcomeBack", { name: user.display_name }));
  }

  return (
    <FormScreen header={<StackHeader />}>
      <FormIntro icon={LetterIcon} title={t("signIn.code.title")}>
        <Trans
          i18nKey="signIn.code.message"
          components={{ email: <AppText variant="bodyBold">{email}</AppText> }}
        />
      </FormIntro>
      <CodeForm sentCode={{ email, resendAt: Number(resendAt) }} onSignedIn={handleSignedIn} />
      <GuestDiaryNotice />
    </FormScreen>
  );
}
