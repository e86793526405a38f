import { CalendarIcon as CalendarBoldIcon } from "@solar-icons/react-native/bold/calendar";
import { ChatRoundDotsIcon as ChatBoldIcon } from "@solar-icons/react-native/bold/chat-round-dots";
import { Home2Icon as HomeBoldIcon } from "@solar-icons/react-native/bold/home-2";
import { RankingIcon as RankingBoldIcon } from "@solar-icons/react-native/bold/ranking";
import { TicketIcon as TicketBoldIcon } from "@solar-icons/react-native/bold/ticket";
import { CalendarIcon } from "@solar-icons/react-native/linear/calendar";
import { ChatRoundDotsIcon } from "@solar-icons/react-native/linear/chat-round-dots";
import { Home2Icon } from "@solar-icons/react-native/linear/home-2";
import { RankingIcon } from "@solar-icons/react-native/linear/ranking";
import { TicketIcon } from "@solar-icons/react-native/linear/ticket";
import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OnboardingGate } from "@/components/onboarding/OnboardingGate";
import { Icon } from "@/components/ui/Icon";
import { colors, spacing, typography } from "@/constants/theme";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { route: "index", titleKey: "today", icon: Home2Icon, activeIcon: HomeBoldIcon },
  { route: "schedule", titleKey: "schedule", icon: CalendarIcon, activeIcon: CalendarBoldIcon },
  { route: "stats", titleKey: "stats", icon: RankingIcon, activeIcon: RankingBoldIcon },
  { route: "diary", titleKey: "diary", icon: TicketIcon, activeIcon: TicketBoldIcon },
  { route: "community", titleKey: "community", icon: ChatRoundDotsIcon, activeIcon: ChatBoldIcon },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <OnboardingGate>
      <Tabs
        screenOptions={{
          headerShown: false,
          sceneStyle: styles.scene,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: styles.label,
          tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        }}
      >
        {TABS.map(({ route, titleKey, icon, activeIcon }) => (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title: t(`common.tabs.${titleKey}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  icon={focused ? activeIcon : icon}
                  color={focused ? "accent" : "textMuted"}
                  size={26}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </OnboardingGate>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.background },
  bar: {
    paddingTop: spacing.xxs,
    backgroundColor: colors.background,
    borderTopColor: colors.border,
  },
  // The negative margin lets "Community" use the item's padding on a 320-point screen.
  label: {
    ...typography.caption,
    fontFamily: "System",
    marginHorizontal: -spacing.xs,
    maxWidth: 96,
  },
});
