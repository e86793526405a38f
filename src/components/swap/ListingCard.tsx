import { TShirtIcon } from "@solar-icons/react-native/bold/t-shirt";
import { ChatRoundDotsIcon } from "@solar-icons/react-native/linear/chat-round-dots";
import { TransferHorizontalIcon } from "@solar-icons/react-native/linear/transfer-horizontal";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AuthorAvatar } from "@/components/community/AuthorAvatar";
import { ContentTouchable } from "@/components/community/ContentTouchable";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { colors, radii, spacing } from "@/constants/theme";
import type { ContentMenuRequest } from "@/types/moderation";
import type { Listing } from "@/types/swap";

type Props = { listing: Listing; onOpenMenu: (request: ContentMenuRequest) => void };

export const ListingCard = memo(function ListingCard({ listing, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const { id, author, offering, wanting, comment_count } = listing;
  const badgeName = getBadgeName(listing);
  const badge = badgeName && t(`swap.${badgeName}`);
  const labelParts = [
    t("swap.cardLabel", { offering, wanting, name: author.display_name }),
    t("swap.comments.count", { count: comment_count }),
    badge,
  ];
  return (
    <ContentTouchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      target={{ type: "listing", id, author }}
      onOpenMenu={onOpenMenu}
      onPress={() => router.push(`/swap/${id}`)}
      style={styles.card}
    >
      <ListingCover listing={listing} badge={badge} />
      <View style={styles.body}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {offering}
        </AppText>
        <Row gap={spacing.xs}>
          <Icon icon={TransferHorizontalIcon} color="accent" size={14} />
          <AppText variant="secondary" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {wanting}
          </AppText>
        </Row>
        <Row gap={spacing.xs} style={styles.footer}>
          <AuthorAvatar author={author} size={20} />
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.fill}>
            {author.display_name}
          </AppText>
          <Icon icon={ChatRoundDotsIcon} color="textMuted" size={14} />
          <AppText variant="caption" color="textMuted">
            {comment_count}
          </AppText>
        </Row>
      </View>
    </ContentTouchable>
  );
});

function ListingCover({ listing, badge }: { listing: Listing; badge: string | null }) {
  const [photo] = listing.photos;
  return (
    <View style={styles.cover}>
      <View style={[styles.picture, badge !== null && styles.dimmed]}>
        {photo ? (
          <PhotoImage photo={photo} size="thumbnail" style={styles.photo} />
        ) : (
          <>
            <TeamGradient teamId={listing.author.favorite_team_id} />
            <View style={styles.dimmed}>
              <Icon icon={TShirtIcon} color="white" size={48} />
            </View>
          </>
        )}
      </View>
      {badge && (
        <View style={styles.badge}>
          <AppText variant="captionBold">{badge}</AppText>
        </View>
      )}
    </View>
  );
}

function getBadgeName({ state, status }: Listing): "held" | "hidden" | "traded" | null {
  if (state !== "visible") return state;
  return status === "traded" ? status : null;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  cover: { aspectRatio: 8 / 7, backgroundColor: colors.surfaceRaised },
  picture: { flex: 1, alignItems: "center", justifyContent: "center" },
  photo: { position: "absolute", inset: 0, borderRadius: 0 },
  dimmed: { opacity: 0.55 },
  badge: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  body: { flexGrow: 1, gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: 10 },
  footer: { marginTop: "auto", paddingTop: spacing.xs },
  fill: { flex: 1 },
});
