import { CloseCircleIcon } from "@solar-icons/react-native/bold/close-circle";
import { MagnifierIcon } from "@solar-icons/react-native/linear/magnifier";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { SelectChip } from "@/components/ui/SelectChip";
import { BareInput } from "@/components/ui/TextField";
import { MAX_SEARCH_LENGTH } from "@/constants/swap";
import { colors, radii, spacing } from "@/constants/theme";
import type { ListingSearch } from "@/types/swap";

const FILTERS = [null, "open", "own"] as const;

type Props = { value: ListingSearch; onChange: (value: ListingSearch) => void };

export function ListingSearchBar({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row>
      <Row style={styles.field}>
        <Icon icon={MagnifierIcon} color="textMuted" size={18} />
        <BareInput
          role="searchbox"
          label={t("swap.search")}
          placeholder={t("swap.search")}
          value={value.query}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
          autoCapitalize="none"
          onChangeText={(query) => onChange({ ...value, query })}
          style={styles.input}
        />
        {value.query !== "" && (
          <IconButton
            icon={CloseCircleIcon}
            color="textMuted"
            label={t("swap.clearSearch")}
            onPress={() => onChange({ ...value, query: "" })}
          />
        )}
      </Row>
      <SelectChip
        title={t("swap.filter.title")}
        options={FILTERS.map((filter) => ({
          value: filter,
          label: t(`swap.filter.${filter ?? "all"}`),
        }))}
        value={value.filter}
        onChange={(filter) => onChange({ ...value, filter })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  input: { flex: 1 },
});
