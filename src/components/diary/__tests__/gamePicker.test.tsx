import { screen } from "@testing-library/react-native";
import { buildDiaryEntry } from "@/testing/builders/diary";
import { buildScheduleEntry } from "@/testing/builders/schedule";
import { mockSchedule, pressControl, renderDiaryScreens, saveForm } from "./diaryScreens";

async function findListedDates() {
  return (await screen.findAllByText(/^\w{3}, \w{3} \d+$/)).map(({ props }) => props.children);
}

test("lists the favorite team's games until today, newest first", async () => {
  mockSchedule([
    buildScheduleEntry({ date: "2026-09-10" }),
    buildScheduleEntry({ date: "2026-09-11", home_team_id: "ADD011" }),
    buildScheduleEntry({ date: "2026-09-12" }),
    buildScheduleEntry({ date: "2026-09-14", status: "scheduled" }),
  ]);

  await renderDiaryScreens("/diary/new");

  expect(await findListedDates()).toEqual(["Sat, Sep 12", "Thu, Sep 10"]);
});

test("filters the games by month", async () => {
  mockSchedule([buildScheduleEntry({ date: "2026-04-05" }), buildScheduleEntry()]);
  await renderDiaryScreens("/diary/new");

  await pressControl("Month: All months");
  await pressControl("Apr", "radio");

  expect(await findListedDates()).toEqual(["Sun, Apr 5"]);
});

test("offers the previous season before opening day", async () => {
  mockSchedule([]);
  mockSchedule([buildScheduleEntry({ date: "2025-10-01" })], 2025);
  await renderDiaryScreens("/diary/new");

  await pressControl("Show 2025");

  expect(await findListedDates()).toEqual(["Wed, Oct 1"]);
});

test("saves the date on which a rescheduled game was attended", async () => {
  mockSchedule([
    buildScheduleEntry({ date: "2026-06-06", status: "postponed" }),
    buildScheduleEntry(),
  ]);
  await renderDiaryScreens("/diary/new");

  await pressControl(/Postponed/);

  expect((await saveForm()).game).toMatchObject({ date: "2026-06-06", status: "postponed" });
});

test("opens the entry that a game already has", async () => {
  mockSchedule([buildScheduleEntry()]);
  const entry = buildDiaryEntry();
  const app = await renderDiaryScreens("/diary/new", [entry]);

  await pressControl(/In diary/);

  expect(app.getPathname()).toBe(`/diary/${entry.id}`);
});
