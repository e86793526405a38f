import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import type { Action } from "./action";
import { Button } from "./Button";
import { ListGroup } from "./ListGroup";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

export type SheetAction = Action & Pick<ListRowProps, "icon" | "subtitle" | "danger" | "disabled">;

type Props = {
  visible: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly SheetAction[];
};

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet padded={false} {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            chevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListGroup>
      <Button
        label={t("common.cancel")}
        variant="secondary"
        onPress={sheetProps.onClose}
        style={styles.cancel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cancel: { marginHorizontal: spacing.lg },
});
