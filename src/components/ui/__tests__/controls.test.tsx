import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { showSnackbar } from "@/stores/snackbarStore";
import { renderComponent, setOnline } from "@/testing/render";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ConfirmDialog } from "../ConfirmDialog";
import { LastUpdatedStrip } from "../LastUpdatedStrip";
import { QueryState } from "../QueryState";
import { SelectChip } from "../SelectChip";
import { SnackbarHost } from "../SnackbarHost";

test("a loading button ignores presses", () => {
  const onPress = jest.fn();
  renderComponent(<Button loading label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

test("choosing an option reports its value and closes the sheet", () => {
  const onChange = jest.fn();
  const options = [{ value: 2026, label: "2026" }];
  renderComponent(<SelectChip title="Season" options={options} value={null} onChange={onChange} />);

  fireEvent.press(screen.getByText("Season"));
  fireEvent.press(screen.getByRole("radio", { name: "2026" }));

  expect(onChange).toHaveBeenCalledWith(2026);
  expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
});

test("Android's back button cancels a dialog", () => {
  const onCancel = jest.fn();
  renderComponent(
    <ConfirmDialog visible title="Delete?" confirmLabel="Delete" onCancel={onCancel} />,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(onCancel).toHaveBeenCalled();
});

test("a snackbar that replaces another is shown for its full duration", () => {
  jest.useFakeTimers();
  renderComponent(<SnackbarHost />);
  act(() => showSnackbar("Saved"));
  act(() => jest.advanceTimersByTime(3000));

  act(() => showSnackbar("Deleted"));

  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText("Deleted")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(500));
  expect(screen.queryByText("Deleted")).not.toBeOnTheScreen();
});

test("the last update includes its date when it was not today", () => {
  jest.useFakeTimers({ now: new Date("2026-09-13T09:00:00+08:00") });
  renderComponent(<LastUpdatedStrip isStale updatedAt="2026-09-12T18:20:00+08:00" />);

  expect(screen.getByText(/Last updated Sep 12 18:20/)).toBeOnTheScreen();
});

describe("QueryState", () => {
  function renderQueryState(query) {
    renderComponent(<QueryState query={query}>{(data) => <AppText>{data}</AppText>}</QueryState>);
  }

  test("shows a skeleton until there is data", () => {
    renderQueryState({});

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("keeps cached data after a failed refetch", () => {
    renderQueryState({ data: "Cached", error: new Error() });

    expect(screen.getByText("Cached")).toBeOnTheScreen();
  });

  test("reports being offline instead of loading forever", () => {
    renderQueryState({});

    setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});
