import { DangerTriangleIcon } from "@solar-icons/react-native/bold/danger-triangle";
import { UserRoundedIcon } from "@solar-icons/react-native/bold/user-rounded";
import { useTranslation } from "react-i18next";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { useLanguage } from "@/hooks/useLanguage";
import { useAuthStore } from "@/stores/authStore";
import { formatDateTime } from "@/utils/dateTime";
import { ProfileCard } from "./ProfileCard";
import { SignInCard } from "./SignInCard";

/** Who is using the app: a guest, an account whose session expired, or a signed-in fan. */
export function AccountHeader() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { account, isSessionExpired } = useAuthStore();

  if (!account) {
    return (
      <SignInCard
        icon={UserRoundedIcon}
        title={t("account.guest.title")}
        message={t("account.guest.message")}
      />
    );
  }
  if (isSessionExpired) {
    return (
      <SignInCard
        icon={DangerTriangleIcon}
        title={t("account.expired.title")}
        message={t("account.expired.message", { email: account.email })}
      />
    );
  }
  return (
    <>
      <ProfileCard user={account} />
      {account.suspended_until && (
        <NoticeStrip
          tone="danger"
          message={t("account.suspended", {
            date: formatDateTime(account.suspended_until, language),
          })}
        />
      )}
    </>
  );
}
