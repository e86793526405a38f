import { EyeClosedIcon } from "@solar-icons/react-native/linear/eye-closed";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import type { ContentState } from "@/types/moderation";

/** Tells an author that nobody else sees their held or hidden content. */
export function ContentStateLabel({ state }: { state: ContentState }) {
  const { t } = useTranslation();
  if (state === "visible") return null;
  return (
    <Row gap={spacing.xs}>
      <Icon icon={EyeClosedIcon} color="textSecondary" size={14} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t(`community.state.${state}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
