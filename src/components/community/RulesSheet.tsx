import { ChatRoundLikeIcon } from "@solar-icons/react-native/linear/chat-round-like";
import { FlagIcon } from "@solar-icons/react-native/linear/flag";
import { ForbiddenCircleIcon } from "@solar-icons/react-native/linear/forbidden-circle";
import { TransferHorizontalIcon } from "@solar-icons/react-native/linear/transfer-horizontal";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { FieldError } from "@/components/ui/TextField";
import { spacing } from "@/constants/theme";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";

const RULES = [
  { name: "respect", icon: ChatRoundLikeIcon },
  { name: "noScams", icon: ForbiddenCircleIcon },
  { name: "barter", icon: TransferHorizontalIcon },
  { name: "enforcement", icon: FlagIcon },
] as const;

type Props = {
  visible: boolean;
  onClose: () => void;
  /** Without it, the sheet only shows the rules. */
  onAccept?: () => void;
  isAccepting?: boolean;
  error?: Error | null;
};

export function RulesSheet({ visible, onClose, onAccept, isAccepting, error }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const openLegalPage = useOpenLegalPage();
  return (
    <Sheet visible={visible} onClose={onClose} title={t("community.rules.title")}>
      {RULES.map(({ name, icon }) => (
        <Row key={name} gap={spacing.md} align="flex-start" style={styles.rule}>
          <IconCircle icon={icon} size={40} />
          <View style={styles.ruleText}>
            <AppText variant="bodyBold">{t(`community.rules.${name}.title`)}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`community.rules.${name}.detail`)}
            </AppText>
          </View>
        </Row>
      ))}
      {error && <FieldError message={getErrorMessage(error)} />}
      <View>
        {onAccept ? (
          <Button label={t("community.rules.accept")} loading={isAccepting} onPress={onAccept} />
        ) : (
          <Button label={t("common.done")} variant="secondary" onPress={onClose} />
        )}
        <Button
          small
          variant="text"
          label={t("community.rules.terms")}
          onPress={() => openLegalPage("terms")}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { paddingBottom: spacing.xs },
  ruleText: { flex: 1, gap: spacing.xxs },
});
