import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { Screen } from "../Screen";
import { ScrollContent } from "../ScrollContent";

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function getBottomPaddings(screenProps) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen testID="screen" {...screenProps}>
        <ScrollContent testID="content" />
      </Screen>
    </SafeAreaInsetsContext>,
  );
  const { style } = screen.getByTestId("screen").props;
  const { contentContainerStyle } = screen.getByTestId("content").props;
  return {
    screen: StyleSheet.flatten(style).paddingBottom,
    content: StyleSheet.flatten(contentContainerStyle).paddingBottom,
  };
}

test("a screen pads the bottom safe area", () => {
  expect(getBottomPaddings({})).toEqual({ screen: 34, content: spacing.xl });
});

test("an edge-to-edge screen pads the end of its content instead", () => {
  expect(getBottomPaddings({ edgeToEdge: true })).toEqual({ screen: 0, content: spacing.xl + 34 });
});
