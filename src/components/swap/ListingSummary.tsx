import { TShirtIcon } from "@solar-icons/react-native/linear/t-shirt";
import { TransferHorizontalIcon } from "@solar-icons/react-native/linear/transfer-horizontal";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AuthorAvatar } from "@/components/community/AuthorAvatar";
import { AuthorName } from "@/components/community/AuthorName";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import type { Listing } from "@/types/swap";

const TRADE_SIDES = [
  { field: "offering", icon: TShirtIcon, tone: "neutral" },
  { field: "wanting", icon: TransferHorizontalIcon, tone: "accent" },
] as const;

export function ListingSummary({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const formatAge = useRelativeTime();
  return (
    <Card style={styles.card}>
      {TRADE_SIDES.map(({ field, icon, tone }) => (
        <Row key={field} gap={spacing.md}>
          <IconCircle icon={icon} tone={tone} size={40} />
          <View accessible style={styles.fill}>
            <AppText variant="caption" color="textSecondary">
              {t(`swap.${field}`)}
            </AppText>
            <AppText variant="heading">{listing[field]}</AppText>
          </View>
        </Row>
      ))}
      {listing.description !== "" && <AppText color="textSecondary">{listing.description}</AppText>}
      <Divider />
      <Row gap={spacing.md}>
        <AuthorAvatar author={listing.author} size={40} />
        <View style={styles.fill}>
          <AuthorName bold author={listing.author} />
          <AppText variant="caption" color="textMuted">
            {formatAge(listing.created_at)}
            {listing.edited_at && ` · ${t("swap.detail.edited")}`}
          </AppText>
        </View>
        {listing.status === "traded" && <Tag tone="neutral" label={t("swap.traded")} />}
        {listing.status === "open" && listing.state === "visible" && (
          <Tag tone="success" label={t("swap.filter.open")} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fill: { flex: 1 },
});
