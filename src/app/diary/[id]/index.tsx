import { Chart2Icon } from "@solar-icons/react-native/linear/chart-2";
import { PenIcon } from "@solar-icons/react-native/linear/pen";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { EntryPhotos } from "@/components/diary/entry/EntryPhotos";
import { EntryTicket } from "@/components/diary/entry/EntryTicket";
import { MissingEntry } from "@/components/diary/entry/MissingEntry";
import { RefusalCard } from "@/components/diary/entry/RefusalCard";
import { EntryShareCard } from "@/components/diary/share/EntryShareCard";
import { ShareCardButton } from "@/components/diary/share/ShareCardButton";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { StackHeader } from "@/components/ui/StackHeader";
import { useDiaryEntry } from "@/hooks/useDiary";
import { useLanguage } from "@/hooks/useLanguage";
import { formatNumericDate } from "@/utils/dateTime";

export default function DiaryEntryScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useDiaryEntry(id);
  if (!entry) return <MissingEntry />;

  return (
    <Screen edgeToEdge>
      <StackHeader
        title={formatNumericDate(entry.game.date, language)}
        actions={
          <>
            <ShareCardButton fileName={`homestand-${entry.game.date}.png`}>
              <EntryShareCard entry={entry} />
            </ShareCardButton>
            <IconButton
              icon={PenIcon}
              label={t("common.edit")}
              onPress={() => router.push(`/diary/${entry.id}/edit`)}
            />
          </>
        }
      />
      <ScrollContent>
        {entry.refusal && <RefusalCard entry={entry} refusal={entry.refusal} />}
        <EntryTicket entry={entry} />
        <EntryPhotos entry={entry} />
        <ListGroup>
          <ListRow
            icon={Chart2Icon}
            title={t("diary.entry.openGame")}
            onPress={() => router.push(`/games/${entry.game.id}`)}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
