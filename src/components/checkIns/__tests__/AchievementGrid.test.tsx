import { screen } from "@testing-library/react-native";
import { AchievementGrid } from "@/components/checkIns/AchievementGrid";
import { pressButton } from "@/testing/interactions";
import { mockRoute } from "@/testing/mockServer";
import { renderComponent } from "@/testing/render";

beforeEach(() => {
  mockRoute("get", "/achievements", [
    { code: "check_ins_30", progress: 13, target: 30, unlocked_at: null },
    { code: "away_game", progress: 1, target: 1, unlocked_at: "2026-03-28T17:00:00Z" },
  ]);
});

test("an unlocked achievement shows its date in Taipei", async () => {
  renderComponent(<AchievementGrid />);

  expect(await screen.findByRole("button", { name: /Road trip/ })).toHaveTextContent(/29/);
});

test("a locked achievement shows its progress", async () => {
  renderComponent(<AchievementGrid />);

  expect(await screen.findByRole("button", { name: /Diehard/ })).toHaveTextContent(/13 \/ 30/);
});

test("pressing an achievement shows its rule", async () => {
  renderComponent(<AchievementGrid />);

  await pressButton(/Diehard/);

  expect(screen.getByText("Check in at 30 games.")).toBeOnTheScreen();
});
