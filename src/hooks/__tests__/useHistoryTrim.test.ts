import { renderHook } from "@testing-library/react-native";
import { getCachedHistory, getHistoryQueryKey } from "@/services/chat/roomHistory";
import { queryClient } from "@/services/queryClient";
import { buildMessage } from "@/testing/builders/chat";
import { useHistoryTrim } from "../useRoomTimeline";

test.each([
  { isAtEnd: true, count: 400, expectedCount: 400 },
  { isAtEnd: true, count: 401, expectedCount: 150 },
  { isAtEnd: false, count: 2_000, expectedCount: 2_000 },
  { isAtEnd: false, count: 2_001, expectedCount: 150 },
])("keeps $expectedCount of $count messages with isAtEnd=$isAtEnd", (row) => {
  const messages = Array.from({ length: row.count }, (_, index) => buildMessage(index));
  const history = { messages, olderCursor: null };
  queryClient.setQueryData(getHistoryQueryKey("lounge"), history);

  renderHook(() => useHistoryTrim("lounge", history, row.isAtEnd));

  expect(getCachedHistory("lounge").messages).toHaveLength(row.expectedCount);
});
