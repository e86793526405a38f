import { ConfettiMinimalisticIcon } from "@solar-icons/react-native/bold/confetti-minimalistic";
import { DocumentTextIcon } from "@solar-icons/react-native/bold/document-text";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { QueryState } from "@/components/ui/QueryState";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/constants/theme";
import { useUpcomingEntries } from "@/hooks/useUpcomingEntries";
import { ThemeDayList } from "./ThemeDayList";

const FORMS = [
  { name: "news", icon: DocumentTextIcon, path: "/moderation/news" },
  { name: "themeDays", icon: ConfettiMinimalisticIcon, path: "/moderation/theme-day" },
] as const;

export function PublishTab() {
  const { t } = useTranslation();
  const query = useUpcomingEntries();
  return (
    <ScrollContent onRefresh={query.refetch} contentContainerStyle={styles.content}>
      <ListGroup>
        {FORMS.map(({ name, icon, path }) => (
          <ListRow
            key={name}
            bold
            leading={<IconCircle icon={icon} size={44} />}
            title={t(`moderator.${name}.title`)}
            subtitle={t(`moderator.${name}.summary`)}
            onPress={() => router.push(path)}
            style={styles.formRow}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t("moderator.themeDays.upcoming")} />
      <QueryState query={query}>{(entries) => <ThemeDayList entries={entries} />}</QueryState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  formRow: { paddingVertical: spacing.lg },
});
