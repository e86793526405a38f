import { BellIcon } from "@solar-icons/react-native/linear/bell";
import { ChatRoundLineIcon } from "@solar-icons/react-native/linear/chat-round-line";
import { CloudCheckIcon } from "@solar-icons/react-native/linear/cloud-check";
import { MapPointIcon } from "@solar-icons/react-native/linear/map-point";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { spacing } from "@/constants/theme";

const BENEFITS = [
  { key: "backup", icon: CloudCheckIcon },
  { key: "alerts", icon: BellIcon },
  { key: "checkIn", icon: MapPointIcon },
  { key: "community", icon: ChatRoundLineIcon },
] as const;

export function SignInBenefits() {
  const { t } = useTranslation();
  return (
    <ListGroup style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <ListRow
          key={key}
          leading={<IconCircle icon={icon} />}
          title={t(`signIn.benefits.${key}`)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.md },
});
