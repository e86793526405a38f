import { BellIcon } from "@solar-icons/react-native/bold/bell";
import { useTranslation } from "react-i18next";
import { NotificationPreviews } from "@/components/onboarding/NotificationPreviews";
import { OnboardingStep } from "@/components/onboarding/OnboardingStep";
import { Button } from "@/components/ui/Button";
import { useAllowNotifications } from "@/hooks/useOnboarding";

export default function NotificationsStepScreen() {
  const { t } = useTranslation();
  const permissionRequest = useAllowNotifications();

  return (
    <OnboardingStep
      step="notifications"
      button={
        <Button
          icon={BellIcon}
          label={t("onboarding.notifications.allow")}
          loading={permissionRequest.isPending}
          onPress={() => permissionRequest.mutate()}
        />
      }
    >
      <NotificationPreviews />
    </OnboardingStep>
  );
}
