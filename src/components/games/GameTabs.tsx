import { type ComponentType, type ReactNode, useState } from "react";
import { Screen } from "@/components/ui/Screen";
import { SwipeTabs } from "@/components/ui/SwipeTabs";
import { type ScrollHandler, useCollapsingHeader } from "@/hooks/useCollapsingHeader";
import { useRunHaptics } from "@/hooks/useRunHaptics";
import type { GameDetail } from "@/types/games";
import { GameLastUpdated } from "./GameFreshness";
import { GameHeader } from "./GameHeader";

export type GameTabProps = {
  game: GameDetail;
  /** False for a tab that stays mounted behind another. */
  isVisible: boolean;
  /** Collapses the header as the visible tab's content scrolls. */
  onScroll?: ScrollHandler;
  onRefresh: () => Promise<unknown>;
};

type GameTab = { key: string; title: string; component: ComponentType<GameTabProps> };

type Props = Pick<GameTabProps, "game" | "onRefresh"> & {
  tabs: [GameTab, ...GameTab[]];
  actions?: ReactNode;
};

/** The layout of Game Detail: a collapsing scoreboard above swipeable tabs. */
export function GameTabs({ game, onRefresh, tabs, actions }: Props) {
  const [activeKey, setActiveKey] = useState(tabs[0].key);
  const { isCollapsed, handleScroll, expandHeader } = useCollapsingHeader();
  useRunHaptics(game);

  return (
    <Screen edgeToEdge edges={["bottom"]}>
      <SwipeTabs
        activeKey={activeKey}
        onChange={(key) => {
          setActiveKey(key);
          expandHeader();
        }}
        renderHeader={(tabStrip) => (
          <>
            <GameHeader
              game={game}
              isCollapsed={isCollapsed}
              actions={actions}
              tabStrip={tabStrip}
            />
            <GameLastUpdated gameId={game.id} />
          </>
        )}
        tabs={tabs.map(({ key, title, component: Tab }) => ({
          key,
          title,
          content: (
            <Tab
              game={game}
              isVisible={key === activeKey}
              onScroll={key === activeKey ? handleScroll : undefined}
              onRefresh={onRefresh}
            />
          ),
        }))}
      />
    </Screen>
  );
}
