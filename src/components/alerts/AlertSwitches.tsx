import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ListGroup } from "@/components/ui/ListGroup";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { QueryState } from "@/components/ui/QueryState";
import { Row } from "@/components/ui/Row";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { radii, sizes, spacing } from "@/constants/theme";
import { useAlertPreferences, useSaveAlertPreference } from "@/hooks/useAlertPreferences";
import { useIsOnline } from "@/hooks/useIsOnline";
import { CATEGORY_ICONS } from "./categoryIcons";

const GROUPS = [
  {
    id: "games",
    categories: ["team_score", "opponent_score", "lead_change", "game_start", "game_end"],
  },
  { id: "news", categories: ["champion", "playoffs", "trades", "injuries"] },
] as const;

export function AlertSwitches() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useAlertPreferences();
  const savePreference = useSaveAlertPreference();
  return (
    <QueryState query={query} skeleton={<SwitchesSkeleton />}>
      {(preferences) => (
        <>
          <OfflineNotice message={t("alerts.offline")} />
          {GROUPS.map(({ id, categories }) => (
            <Fragment key={id}>
              <SectionHeader title={t(`alerts.groups.${id}`)} />
              <ListGroup>
                {categories.map((category) => (
                  <SwitchRow
                    key={category}
                    icon={CATEGORY_ICONS[category]}
                    title={t(`alerts.categories.${category}`)}
                    value={preferences[category]}
                    disabled={!isOnline}
                    onChange={(isEnabled) => savePreference.mutate({ category, isEnabled })}
                  />
                ))}
              </ListGroup>
            </Fragment>
          ))}
        </>
      )}
    </QueryState>
  );
}

function SwitchesSkeleton() {
  const { t } = useTranslation();
  return (
    <Skeleton>
      {GROUPS.map(({ id, categories }) => (
        <Fragment key={id}>
          <SectionHeader title={t(`alerts.groups.${id}`)} />
          <ListGroup>
            {categories.map((category) => (
              <Row key={category} justify="space-between" style={styles.skeletonRow}>
                <SkeletonBlock width="45%" />
                <SkeletonBlock width={46} height={28} radius={radii.pill} />
              </Row>
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { height: sizes.button, paddingHorizontal: spacing.lg },
});
