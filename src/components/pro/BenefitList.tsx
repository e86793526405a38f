import { ChatRoundDotsIcon } from "@solar-icons/react-native/bold/chat-round-dots";
import { ExportIcon } from "@solar-icons/react-native/bold/export";
import { ForbiddenCircleIcon } from "@solar-icons/react-native/bold/forbidden-circle";
import { TargetIcon } from "@solar-icons/react-native/bold/target";
import { TicketIcon } from "@solar-icons/react-native/bold/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";

const BENEFITS = [
  { key: "diary", icon: TicketIcon },
  { key: "pitchData", icon: TargetIcon },
  { key: "community", icon: ChatRoundDotsIcon },
  { key: "export", icon: ExportIcon },
  { key: "noAds", icon: ForbiddenCircleIcon },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key} role="listitem" gap={spacing.md}>
          <Icon icon={icon} color="accent" size={22} />
          <AppText style={styles.label}>{t(`pro.benefits.${key}`)}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.sm },
  label: { flex: 1 },
});
