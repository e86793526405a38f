import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import DiaryScreen from "@/app/(tabs)/diary";
import DiaryEntryScreen from "@/app/diary/[id]";
import EditDiaryEntryScreen from "@/app/diary/[id]/edit";
import DiaryInsightsScreen from "@/app/diary/insights";
import NewDiaryEntryScreen from "@/app/diary/new";
import { updatePreferences } from "@/stores/preferencesStore";
import { buildGameSummary } from "@/testing/builders/games";
import { buildSchedule } from "@/testing/builders/schedule";
import { getDiaryEntries, storeDiaryEntries } from "@/testing/diary";
import { mockRoute } from "@/testing/mockServer";
import { createWrapper, HeaderlessStack } from "@/testing/render";
import { AddToDiaryButton } from "../AddToDiaryButton";
import { ExportDiaryRow } from "../ExportDiaryRow";
import { SeasonRecap } from "../SeasonRecap";

const ROUTES = {
  _layout: HeaderlessStack,
  index: SeasonRecap,
  account: ExportDiaryRow,
  game: () => <AddToDiaryButton game={buildGameSummary({ status: "final" })} />,
  paywall: () => null,
  "diary/index": DiaryScreen,
  "diary/insights": DiaryInsightsScreen,
  "diary/new": NewDiaryEntryScreen,
  "diary/[id]/index": DiaryEntryScreen,
  "diary/[id]/edit": EditDiaryEntryScreen,
};

/** Lets pending storage calls and query notifications update the screen. */
async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(10));
}

/** Renders a navigator with only the diary's screens, for a Dragons fan on 2026-09-13. */
export async function renderDiaryScreens(initialUrl, entries = [], adapters = {}) {
  updatePreferences({ favoriteTeamId: "AAA011" });
  if (entries.length > 0) await storeDiaryEntries(entries);
  jest.useFakeTimers({ now: new Date("2026-09-13T12:00:00+08:00") });
  const app = renderRouter(ROUTES, { initialUrl, wrapper: createWrapper(adapters) });
  await flushUpdates();
  return app;
}

export function mockSchedule(entries, season = 2026) {
  mockRoute("get", "/seasons", { seasons: [2026, 2025], current_season: 2026 });
  mockRoute("get", `/seasons/${season}/schedule`, buildSchedule({ season, entries }));
}

export async function pressControl(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function typeText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Presses Save, and returns the diary's newest entry. */
export async function saveForm() {
  await pressControl("Save");
  return getDiaryEntries()[0];
}
