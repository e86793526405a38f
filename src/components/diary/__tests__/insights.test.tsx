import { screen } from "@testing-library/react-native";
import { buildDiaryEntry } from "@/testing/builders/diary";
import { buildScheduleEntry } from "@/testing/builders/schedule";
import { setOnline } from "@/testing/render";
import { mockSchedule, pressControl, renderDiaryScreens } from "./diaryScreens";

test("compares the fan's win rate with the club's own", async () => {
  mockSchedule([buildScheduleEntry(), buildScheduleEntry({ away_score: 9 })]);

  await renderDiaryScreens("/diary/insights", [buildDiaryEntry()]);

  expect(await screen.findByText("The Dragons win more when you're there")).toBeOnTheScreen();
  expect(screen.getByLabelText("All season .500")).toBeOnTheScreen();
});

test("shows the record by companion offline", async () => {
  setOnline(false);
  await renderDiaryScreens("/diary/insights", [buildDiaryEntry({ companions: ["An"] })]);

  await pressControl("Companion");

  expect(screen.getByLabelText("An 1-0")).toBeOnTheScreen();
});

test("Today's recap opens the latest season", async () => {
  const app = await renderDiaryScreens("/", [buildDiaryEntry()]);

  await pressControl("See recap");

  expect(app.getPathnameWithParams()).toBe("/diary/insights?season=2026");
});
