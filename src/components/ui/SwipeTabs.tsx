import { type ReactNode, useState } from "react";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { TabView } from "react-native-tab-view";
import { colors, maxFontScale, sizes, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export type SwipeTab<Key extends string> = { key: Key; title: string; content: ReactNode };

type Props<Key extends string> = {
  tabs: readonly SwipeTab<Key>[];
  activeKey: Key;
  onChange: (key: Key) => void;
  /** Wraps the tab strip, for a header whose background extends behind it. */
  renderHeader?: (tabStrip: ReactNode) => ReactNode;
};

/** Underline tabs over swipeable pages. A page mounts on its first visit. */
export function SwipeTabs<Key extends string>({
  tabs,
  activeKey,
  onChange,
  renderHeader = (tabStrip) => tabStrip,
}: Props<Key>) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const index = Math.max(
    tabs.findIndex((tab) => tab.key === activeKey),
    0,
  );
  const routes = tabs.map(({ key, title }) => ({ key, title }));
  return (
    <TabView
      lazy
      animationEnabled={!isMotionReduced}
      initialLayout={{ width }}
      navigationState={{ index, routes }}
      onIndexChange={(nextIndex) => onChange(tabs[nextIndex]?.key ?? activeKey)}
      renderScene={({ route }) => tabs.find((tab) => tab.key === route.key)?.content}
      renderTabBar={({ position }) =>
        renderHeader(
          <TabStrip tabs={tabs} activeKey={activeKey} onChange={onChange} position={position} />,
        )
      }
    />
  );
}

type TabStripProps<Key extends string> = Omit<Props<Key>, "renderHeader"> & {
  position: Animated.AnimatedInterpolation<number>;
};

function TabStrip<Key extends string>({ tabs, activeKey, onChange, position }: TabStripProps<Key>) {
  const [stripWidth, setStripWidth] = useState(0);
  const tabWidth = stripWidth / tabs.length;
  const translateX = Animated.multiply(position, tabWidth);
  return (
    <View
      role="tablist"
      onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
    >
      {tabs.map(({ key, title }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === activeKey}
          onPress={() => onChange(key)}
          style={styles.tab}
        >
          <AppText
            variant="bodyBold"
            color={key === activeKey ? "text" : "textSecondary"}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.compact}
            style={styles.title}
          >
            {title}
          </AppText>
        </Touchable>
      ))}
      <Animated.View style={[styles.indicator, { width: tabWidth, transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xxs,
  },
  title: { fontSize: 14 },
  indicator: {
    position: "absolute",
    bottom: -1,
    left: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
});
