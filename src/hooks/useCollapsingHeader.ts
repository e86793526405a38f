import { useCallback, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

const COLLAPSE_SCROLL_OFFSET = 40;
/**
 * Collapsing enlarges the viewport. Content with less overflow than the header's height would
 * scroll back to its top, and expand the header again.
 */
const MIN_CONTENT_OVERFLOW = 240;

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Collapses a header once the content below it scrolls, until that content is back at its top. */
export function useCollapsingHeader() {
  const [isCollapsed, setIsCollapsed] = useState(false);

  const handleScroll = useCallback<ScrollHandler>(({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const canCollapse = contentSize.height - layoutMeasurement.height > MIN_CONTENT_OVERFLOW;
    if (contentOffset.y <= 0) setIsCollapsed(false);
    else if (canCollapse && contentOffset.y > COLLAPSE_SCROLL_OFFSET) setIsCollapsed(true);
  }, []);

  return { isCollapsed, handleScroll, expandHeader: () => setIsCollapsed(false) };
}
