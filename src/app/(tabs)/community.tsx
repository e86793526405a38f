import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Conversation } from "@/components/chat/Conversation";
import { GameRoomsTab } from "@/components/chat/GameRoomsTab";
import { SwapTab } from "@/components/swap/SwapTab";
import { RootHeader } from "@/components/ui/RootHeader";
import { Screen } from "@/components/ui/Screen";
import { SwipeTabs } from "@/components/ui/SwipeTabs";
import { LOUNGE_ROOM_ID } from "@/constants/chat";

export default function CommunityScreen() {
  const { t } = useTranslation();
  const [activeKey, setActiveKey] = useState("lounge");
  const visibleKey = useIsFocused() ? activeKey : null;
  return (
    <Screen edges={["top"]}>
      <RootHeader title={t("common.tabs.community")} />
      <SwipeTabs
        activeKey={activeKey}
        onChange={setActiveKey}
        tabs={[
          {
            key: "lounge",
            title: t("chat.lounge"),
            content: <Conversation roomId={LOUNGE_ROOM_ID} isActive={visibleKey === "lounge"} />,
          },
          {
            key: "gameRooms",
            title: t("chat.gameRooms"),
            content: (
              <GameRoomsTab
                isActive={visibleKey === "gameRooms"}
                onOpenLounge={() => setActiveKey("lounge")}
              />
            ),
          },
          { key: "swap", title: t("swap.title"), content: <SwapTab /> },
        ]}
      />
    </Screen>
  );
}
