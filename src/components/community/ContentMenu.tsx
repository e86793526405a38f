import { FlagIcon } from "@solar-icons/react-native/linear/flag";
import { ShieldUserIcon } from "@solar-icons/react-native/linear/shield-user";
import { UserBlockIcon } from "@solar-icons/react-native/linear/user-block";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useIsGuest } from "@/hooks/useCurrentUser";
import { useSuspendedActionProps } from "@/hooks/useSuspension";
import type { ContentMenuRequest, ContentTarget } from "@/types/moderation";
import { openSignIn } from "@/utils/navigation";
import { BlockDialog } from "./BlockDialog";
import { ReportSheet } from "./ReportSheet";

type Props = {
  request: ContentMenuRequest | null;
  onChange: (request: ContentMenuRequest | null) => void;
};

/** The Report and Block flow. A screen renders one, for all of its `ContentTouchable` rows. */
export function ContentMenu({ request, onChange }: Props) {
  const isGuest = useIsGuest();
  if (!request) return null;

  const { target, step } = request;
  const closeMenu = () => onChange(null);
  if (step === "actions") return <ActionList target={target} onChange={onChange} />;
  if (isGuest) return <SignInDialog onClose={closeMenu} />;
  if (step === "block") return <BlockDialog user={target.author} onClose={closeMenu} />;
  return (
    <ReportSheet
      targetType={step === "report" ? target.type : "user"}
      targetId={step === "report" ? target.id : target.author.id}
      onClose={closeMenu}
    />
  );
}

function ActionList({ target, onChange }: { target: ContentTarget; onChange: Props["onChange"] }) {
  const { t } = useTranslation();
  const suspendedActionProps = useSuspendedActionProps();
  return (
    <ActionSheet
      visible
      title={target.author.display_name}
      onClose={() => onChange(null)}
      actions={[
        {
          label: t("community.menu.report"),
          icon: FlagIcon,
          onPress: () => onChange({ target, step: "report" }),
          ...suspendedActionProps,
        },
        {
          label: t("community.menu.reportUser"),
          icon: ShieldUserIcon,
          onPress: () => onChange({ target, step: "reportUser" }),
          ...suspendedActionProps,
        },
        {
          label: t("community.menu.block"),
          icon: UserBlockIcon,
          danger: true,
          onPress: () => onChange({ target, step: "block" }),
        },
      ]}
    />
  );
}

function SignInDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      title={t("community.menu.signInTitle")}
      message={t("community.menu.signInMessage")}
      confirmLabel={t("common.signIn")}
      cancelLabel={t("common.notNow")}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        openSignIn();
      }}
    />
  );
}
