import { UserBlockIcon } from "@solar-icons/react-native/bold/user-block";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryState } from "@/components/ui/QueryState";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useBlockedUsers, useSetBlocked } from "@/hooks/useBlocks";
import { useIsGuest } from "@/hooks/useCurrentUser";
import { useErrorSnackbar } from "@/hooks/useErrorMessage";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showSnackbar } from "@/stores/snackbarStore";
import type { Author } from "@/types/moderation";
import { openSignIn } from "@/utils/navigation";
import { AuthorAvatar } from "./AuthorAvatar";

export function BlockedUserList() {
  const { t } = useTranslation();
  const isGuest = useIsGuest();
  const query = useBlockedUsers();
  if (isGuest) {
    return (
      <EmptyState
        icon={UserBlockIcon}
        title={t("community.menu.signInTitle")}
        message={t("community.menu.signInMessage")}
        action={{ label: t("common.signIn"), onPress: openSignIn }}
      />
    );
  }
  return (
    <ScrollContent onRefresh={query.refetch}>
      <LastUpdatedStrip updatedAt={query.dataUpdatedAt} isStale={query.isError} />
      <QueryState query={query}>{(users) => <UserRows users={users} />}</QueryState>
    </ScrollContent>
  );
}

function UserRows({ users }: { users: Author[] }) {
  const { t } = useTranslation();
  if (users.length === 0) {
    return (
      <EmptyState
        icon={UserBlockIcon}
        tone="neutral"
        title={t("community.blockedUsers.emptyTitle")}
        message={t("community.blockedUsers.emptyMessage")}
      />
    );
  }
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {t("community.blockedUsers.hint")}
      </AppText>
      <ListGroup>
        {users.map((user) => (
          <ListRow
            key={user.id}
            bold
            title={user.display_name}
            leading={<AuthorAvatar author={user} size={40} />}
            trailing={<UnblockButton user={user} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

function UnblockButton({ user }: { user: Author }) {
  const { t } = useTranslation();
  const showError = useErrorSnackbar();
  const isOnline = useIsOnline();
  const { mutateAsync: setBlocked, isPending } = useSetBlocked();
  const name = user.display_name;

  async function unblockUser(): Promise<void> {
    try {
      await setBlocked({ user, isBlocked: false });
      showSnackbar(t("community.blockedUsers.unblocked", { name }));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Button
      small
      variant="secondary"
      label={t("community.blockedUsers.unblock")}
      aria-label={t("community.blockedUsers.unblockUser", { name })}
      loading={isPending}
      disabled={!isOnline}
      onPress={unblockUser}
    />
  );
}
