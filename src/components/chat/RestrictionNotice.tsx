import { CrownIcon } from "@solar-icons/react-native/bold/crown";
import { ChatRoundDotsIcon } from "@solar-icons/react-native/linear/chat-round-dots";
import { ClockCircleIcon } from "@solar-icons/react-native/linear/clock-circle";
import { CloudCrossIcon } from "@solar-icons/react-native/linear/cloud-cross";
import { LockKeyholeIcon } from "@solar-icons/react-native/linear/lock-keyhole";
import { useTranslation } from "react-i18next";
import { SuspendedNotice } from "@/components/community/SuspendedNotice";
import { AppText } from "@/components/ui/AppText";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { useLanguage } from "@/hooks/useLanguage";
import type { ComposerRestriction } from "@/types/chat";
import { formatTimeOrDateTime } from "@/utils/dateTime";
import { openPaywall, openSignIn } from "@/utils/navigation";

export function RestrictionNotice({ restriction }: { restriction: ComposerRestriction }) {
  const { t } = useTranslation();
  const language = useLanguage();
  switch (restriction.type) {
    case "guest":
      return (
        <NoticeStrip
          tone="accent"
          icon={ChatRoundDotsIcon}
          message={t("chat.composer.guest")}
          action={{ label: t("common.signIn"), onPress: openSignIn }}
        />
      );
    case "limit":
      return (
        <NoticeStrip
          tone="accent"
          icon={CrownIcon}
          message={t("chat.composer.limit")}
          action={{ label: t("common.getPro"), onPress: () => openPaywall("messages") }}
        />
      );
    case "upcoming":
      return (
        <NoticeStrip
          icon={ClockCircleIcon}
          message={t("chat.composer.upcoming", {
            time: formatTimeOrDateTime(restriction.opensAt, language),
          })}
        />
      );
    case "closed":
      return <NoticeStrip icon={LockKeyholeIcon} message={t("chat.composer.closed")} />;
    case "suspended":
      return <SuspendedNotice suspendedUntil={restriction.suspendedUntil} />;
    case "offline":
      return <NoticeStrip icon={CloudCrossIcon} message={t("chat.composer.offline")} />;
    case "connecting":
      // Shown briefly on every return to the foreground, where a strip would make the list jump.
      return (
        <AppText variant="caption" color="textSecondary">
          {t("chat.composer.connecting")}
        </AppText>
      );
  }
}
