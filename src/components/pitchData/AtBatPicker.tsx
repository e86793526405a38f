import { AltArrowDownIcon } from "@solar-icons/react-native/linear/alt-arrow-down";
import { AltArrowLeftIcon } from "@solar-icons/react-native/linear/alt-arrow-left";
import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { describeMatchup } from "@/utils/atBatText";
import { formatHalfInning } from "@/utils/gameText";
import { type AtBatSelectionProps, AtBatSheet } from "./AtBatSheet";

export function AtBatPicker(props: AtBatSelectionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { atBats, selectedAtBat, onSelect } = props;
  const index = atBats.indexOf(selectedAtBat);
  const previousAtBat = atBats[index - 1];
  const nextAtBat = atBats[index + 1];

  return (
    <Row>
      <IconButton
        icon={AltArrowLeftIcon}
        variant="filled"
        label={t("pitchData.previousAtBat")}
        disabled={!previousAtBat}
        onPress={previousAtBat && (() => onSelect(previousAtBat))}
      />
      <Touchable
        accessibilityHint={t("pitchData.chooseAtBat")}
        onPress={() => setIsSheetOpen(true)}
        style={styles.title}
      >
        <AppText variant="bodyBold" align="center">
          {describeMatchup(t, selectedAtBat)}
        </AppText>
        <Row gap={spacing.xs} justify="center">
          <AppText compact variant="secondary" color="textSecondary">
            {t("pitchData.atBatPosition", {
              halfInning: formatHalfInning(t, selectedAtBat),
              atBatNumber: index + 1,
            })}
          </AppText>
          <Icon icon={AltArrowDownIcon} color="textSecondary" size={sizes.iconSmall} />
        </Row>
      </Touchable>
      <IconButton
        icon={AltArrowRightIcon}
        variant="filled"
        label={t("pitchData.nextAtBat")}
        disabled={!nextAtBat}
        onPress={nextAtBat && (() => onSelect(nextAtBat))}
      />
      {isSheetOpen && <AtBatSheet onClose={() => setIsSheetOpen(false)} {...props} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
});
