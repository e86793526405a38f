import { act, renderHook } from "@testing-library/react-native";
import { useCollapsingHeader } from "../useCollapsingHeader";

function isCollapsedAfterScrolling(offsets, contentHeight = 3000) {
  const { result } = renderHook(useCollapsingHeader);
  for (const y of offsets) {
    const nativeEvent = {
      contentOffset: { y },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: 500 },
    };
    act(() => result.current.handleScroll({ nativeEvent }));
  }
  return result.current.isCollapsed;
}

test("the header stays collapsed while the content is scrolled", () => {
  expect(isCollapsedAfterScrolling([100, 10])).toBe(true);
});

test("the header expands when the content returns to its top", () => {
  expect(isCollapsedAfterScrolling([100, 0])).toBe(false);
});

test("content that would fit under a collapsed header does not collapse it", () => {
  expect(isCollapsedAfterScrolling([100], 600)).toBe(false);
});
