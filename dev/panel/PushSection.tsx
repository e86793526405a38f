import { StyleSheet, View } from "react-native";
import type { PushPermission } from "@/adapters/push";
import { AlertCard } from "@/components/alerts/AlertCard";
import { AppText } from "@/components/ui/AppText";
import { spacing } from "@/constants/theme";
import { queryClient } from "@/services/queryClient";
import { devClient } from "../devServer";
import { setFakePermission, setLaunchTarget, tapFakeAlert } from "../fakes/push";
import { useLockScreenStore } from "../pushRelay";
import { ControlSection } from "./ControlSection";
import { LiveScorePreview } from "./LiveScorePreview";

const CONTROLS = [
  { label: "Push allowed", run: () => changePermission("granted") },
  { label: "Push denied", run: () => changePermission("denied") },
  { label: "Push not asked", run: () => changePermission("undetermined") },
  { label: "Publish a trade", run: () => devClient.post("/push/sample-news") },
  { label: "Open last alert at next launch", run: openLastAlertAtLaunch },
];

export function PushSection({ closePanel }: { closePanel: () => void }) {
  const { alerts, scores } = useLockScreenStore();
  return (
    <ControlSection title="Push and lock screen" controls={CONTROLS}>
      <View role="region" aria-label="Lock screen" style={styles.lockScreen}>
        {scores.map((score) => (
          <LiveScorePreview key={score.game_id} score={score} />
        ))}
        {alerts.map((alert, index) => (
          <AlertCard
            key={index}
            alert={alert}
            onPress={() => {
              closePanel();
              tapFakeAlert(alert);
            }}
          />
        ))}
        {scores.length + alerts.length === 0 && (
          <AppText variant="caption" color="textSecondary">
            Live activities and alerts appear here. Alerts need a test login and Push allowed.
          </AppText>
        )}
      </View>
    </ControlSection>
  );
}

async function changePermission(permission: PushPermission): Promise<void> {
  await setFakePermission(permission);
  // Returning from the phone's settings refetches the queries.
  await queryClient.invalidateQueries();
}

function openLastAlertAtLaunch(): Promise<void> {
  const [lastAlert] = useLockScreenStore.getState().alerts;
  if (!lastAlert) throw new Error("no alert has been received");
  return setLaunchTarget(lastAlert);
}

const styles = StyleSheet.create({
  lockScreen: { gap: spacing.sm, paddingVertical: spacing.xs },
});
