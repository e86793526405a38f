import { HistoryIcon } from "@solar-icons/react-native/bold/history";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { MutationDialog } from "@/components/ui/MutationDialog";
import { PagedList } from "@/components/ui/PagedList";
import { QueryState } from "@/components/ui/QueryState";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { spacing } from "@/constants/theme";
import { useModeratorActions, useUndoAction } from "@/hooks/useModerator";
import { showSnackbar } from "@/stores/snackbarStore";
import type { ModeratorAction } from "@/types/moderation";
import { ActionCard } from "./ActionCard";

export function HistoryTab() {
  const { t } = useTranslation();
  const query = useModeratorActions();
  const undoMutation = useUndoAction();
  const [actionToUndo, setActionToUndo] = useState<ModeratorAction | null>(null);
  return (
    <>
      <LastUpdatedStrip
        updatedAt={query.dataUpdatedAt}
        isStale={query.isRefetchError}
        style={styles.inset}
      />
      <QueryState query={query} skeleton={<SkeletonRows style={styles.inset} />}>
        {(actions) => (
          <PagedList
            query={query}
            data={actions}
            keyExtractor={(action) => action.id}
            renderItem={({ item }) => <ActionCard action={item} onUndo={setActionToUndo} />}
            ListEmptyComponent={
              <EmptyState
                icon={HistoryIcon}
                tone="neutral"
                title={t("moderator.history.emptyTitle")}
                message={t("moderator.history.emptyMessage")}
              />
            }
            contentContainerStyle={styles.content}
          />
        )}
      </QueryState>
      {actionToUndo && (
        <MutationDialog
          title={t("moderator.history.undoTitle")}
          message={t(`moderator.history.${getUndoMessageKey(actionToUndo)}`)}
          confirmLabel={t("moderator.history.undo")}
          mutation={undoMutation}
          variables={actionToUndo.id}
          onSuccess={() => showSnackbar(t("moderator.history.undone"))}
          onClose={() => setActionToUndo(null)}
        />
      )}
    </>
  );
}

function getUndoMessageKey(action: ModeratorAction): "undoDecision" | "undoNews" | "undoThemeDays" {
  if (action.target_type) return "undoDecision";
  return action.kind === "publish_news" ? "undoNews" : "undoThemeDays";
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
