import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SwapTab } from "@/components/swap/SwapTab";
import { RootHeader } from "@/components/ui/RootHeader";
import { Screen } from "@/components/ui/Screen";
import { SwipeTabs } from "@/components/ui/SwipeTabs";

export default function CommunityScreen() {
  const { t } = useTranslation();
  const [activeKey, setActiveKey] = useState("swap");
  return (
    <Screen edges={["top"]}>
      <RootHeader title={t("common.tabs.community")} />
      <SwipeTabs
        activeKey={activeKey}
        onChange={setActiveKey}
        tabs={[{ key: "swap", title: t("swap.title"), content: <SwapTab /> }]}
      />
    </Screen>
  );
}
