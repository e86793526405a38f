import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/ui/ListGroup";
import { OfflineNotice } from "@/components/ui/OfflineNotice";
import { QueryState } from "@/components/ui/QueryState";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SwitchRow } from "@/components/ui/SwitchRow";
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
    <QueryState query={query}>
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
