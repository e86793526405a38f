import { CrownIcon } from "@solar-icons/react-native/bold/crown";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import type { Author } from "@/types/moderation";

/** A null `author` is a deleted account. */
type Props = { author: Author | null; bold?: boolean };

export function AuthorName({ author, bold = false }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.xs} style={styles.shrink}>
      <AppText
        variant={bold ? "bodyBold" : "secondary"}
        color={bold ? "text" : "textSecondary"}
        numberOfLines={1}
        style={styles.shrink}
      >
        {author?.display_name ?? t("community.deletedAccount")}
      </AppText>
      {author?.is_pro && <Icon icon={CrownIcon} color="accent" size={12} />}
      {author?.is_moderator && <Tag tone="success" label={t("community.moderator")} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
