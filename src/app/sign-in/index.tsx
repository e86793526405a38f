import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmailForm } from "@/components/account/EmailForm";
import { FormIntro } from "@/components/account/FormIntro";
import { SignInBenefits } from "@/components/account/SignInBenefits";
import { FormScreen } from "@/components/ui/FormScreen";
import { StackHeader } from "@/components/ui/StackHeader";

export default function SignInEmailScreen() {
  const { t } = useTranslation();
  return (
    <FormScreen header={<StackHeader />}>
      <FormIntro icon={TicketIcon} title={t("signIn.email.title")}>
        {t("signIn.email.message")}
      </FormIntro>
      <EmailForm onCodeSent={(params) => router.push({ pathname: "/sign-in/code", params })} />
      <SignInBenefits />
    </FormScreen>
  );
}
