import { CloudCheckIcon } from "@solar-icons/react-native/linear/cloud-check";
import { CloudCrossIcon } from "@solar-icons/react-native/linear/cloud-cross";
import { CloudUploadIcon } from "@solar-icons/react-native/linear/cloud-upload";
import { SmartphoneIcon } from "@solar-icons/react-native/linear/smartphone";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import type { DiarySyncState } from "@/types/diary";

const APPEARANCES = {
  local: { icon: SmartphoneIcon, color: "textMuted" },
  pending: { icon: CloudUploadIcon, color: "accent" },
  synced: { icon: CloudCheckIcon, color: "textMuted" },
  not_backed_up: { icon: CloudCrossIcon, color: "danger" },
} as const;

export function SyncStateLabel({ state }: { state: DiarySyncState }) {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCES[state];
  return (
    <Row gap={spacing.xs}>
      <Icon icon={icon} color={color} size={14} />
      <AppText compact variant="caption" color={color}>
        {t(`diary.syncStates.${state}`)}
      </AppText>
    </Row>
  );
}
