import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { useCurrentUserId } from "@/hooks/useCurrentUser";
import type { ContentMenuRequest, ContentTarget } from "@/types/moderation";

type Props = TouchableProps & {
  /** Null for content that cannot be reported. The current user's own content has no menu either. */
  target: ContentTarget | null;
  onOpenMenu: (request: ContentMenuRequest) => void;
};

/** Opens the screen's `ContentMenu` on a long press, and offers its items to screen readers. */
export function ContentTouchable({ target, onOpenMenu, ...props }: Props) {
  const { t } = useTranslation();
  const userId = useCurrentUserId();
  if (!target || target.author.id === userId) {
    return <Touchable role={props.onPress ? "button" : "none"} {...props} />;
  }

  const actions = [
    { name: "report", label: t("community.menu.report") },
    { name: "block", label: t("community.menu.block") },
  ] as const;
  return (
    <Touchable
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = actions.find(({ name }) => name === nativeEvent.actionName);
        if (action) onOpenMenu({ target, step: action.name });
      }}
      onLongPress={() => {
        void selectionAsync();
        onOpenMenu({ target, step: "actions" });
      }}
      {...props}
    />
  );
}
