import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Row } from "@/components/ui/Row";
import { useCurrentUserId } from "@/hooks/useCurrentUser";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useDecision } from "@/hooks/useModerator";
import type { Decision, ReviewItem, ReviewQueueName } from "@/types/moderation";

type Props = { item: ReviewItem; queueName: ReviewQueueName };

export function DecisionButtons({ item, queueName }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const userId = useCurrentUserId();
  const { mutate, isPending, variables } = useDecision();
  const [decisionToConfirm, setDecisionToConfirm] = useState<"suspend" | "reset_name" | null>(null);

  function applyDecision(decision: Decision): void {
    const { target_type, target_id, revision } = item;
    setDecisionToConfirm(null);
    mutate({ target_type, target_id, revision, decision });
  }

  function handlePress(decision: Decision): void {
    if (decision === "suspend" || decision === "reset_name") setDecisionToConfirm(decision);
    else applyDecision(decision);
  }

  return (
    <Row style={styles.row}>
      {listDecisions(item, queueName, userId).map((decision) => (
        <Button
          key={decision}
          small
          variant={decision === "suspend" ? "danger" : "secondary"}
          label={t(`moderator.decisions.${decision}`)}
          loading={isPending && variables.decision === decision}
          disabled={isPending || !isOnline}
          onPress={() => handlePress(decision)}
          style={styles.button}
        />
      ))}
      {decisionToConfirm && (
        <ConfirmDialog
          visible
          danger
          title={t(`moderator.confirm.${decisionToConfirm}.title`, {
            name: item.author.display_name,
          })}
          message={t(`moderator.confirm.${decisionToConfirm}.message`)}
          confirmLabel={t(`moderator.decisions.${decisionToConfirm}`)}
          onConfirm={() => applyDecision(decisionToConfirm)}
          onCancel={() => setDecisionToConfirm(null)}
        />
      )}
    </Row>
  );
}

function listDecisions(
  item: ReviewItem,
  queueName: ReviewQueueName,
  moderatorId: string | null,
): Decision[] {
  const decisions: Decision[] = [queueName === "held" ? "approve" : "dismiss"];
  if (item.target_type === "user") decisions.push("reset_name");
  else if (item.text !== null) decisions.push("hide");
  if (item.author.id !== moderatorId) decisions.push("suspend");
  return decisions;
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", rowGap: 0 },
  button: { flexGrow: 1 },
});
