import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HistoryTab } from "@/components/moderator/HistoryTab";
import { PublishTab } from "@/components/moderator/PublishTab";
import { ReviewQueue } from "@/components/moderator/ReviewQueue";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { SwipeTabs } from "@/components/ui/SwipeTabs";
import { useReviewCounts } from "@/hooks/useModerator";

export default function ModerationScreen() {
  const { t } = useTranslation();
  const { data: counts } = useReviewCounts();
  const [activeKey, setActiveKey] = useState("reported");
  const queueTabs = (["reported", "held"] as const).map((name) => {
    const title = t(`moderator.tabs.${name}`);
    const count = counts?.[`${name}_count`];
    return {
      key: name,
      title: count ? `${title} ${count}` : title,
      content: <ReviewQueue name={name} />,
    };
  });
  return (
    <Screen edgeToEdge>
      <StackHeader title={t("moderator.title")} />
      <SwipeTabs
        activeKey={activeKey}
        onChange={setActiveKey}
        tabs={[
          ...queueTabs,
          { key: "publish", title: t("moderator.tabs.publish"), content: <PublishTab /> },
          { key: "history", title: t("moderator.tabs.history"), content: <HistoryTab /> },
        ]}
      />
    </Screen>
  );
}
