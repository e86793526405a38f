import { screen, within } from "@testing-library/react-native";
import { PhotoImage } from "@/components/photos/PhotoImage";
import { useSnackbarStore } from "@/stores/snackbarStore";
import { signInTestUser, subscribeAndReturn } from "@/testing/accounts";
import { buildDiaryEntry } from "@/testing/builders/diary";
import { pressControl, renderDiaryScreens } from "./diaryScreens";

describe("an entry's share card", () => {
  async function openShareCard(overrides) {
    const entry = buildDiaryEntry(overrides);
    await renderDiaryScreens(`/diary/${entry.id}`, [entry]);
    await pressControl("Share");
    return screen.getByLabelText("Picture to share");
  }

  test("omits the seat, spending, companions and note", async () => {
    const card = await openShareCard({
      seat: "C8-12",
      spend_twd: 850,
      companions: ["阿哲"],
      note: "Walk-off",
    });

    expect(card).toHaveTextContent(/3 : 5.*Tianmu Stadium/);
    expect(card).not.toHaveTextContent(/C8-12|850|阿哲|Walk-off/);
  });

  test("omits the ticket photo, even if it is the only photo", async () => {
    const card = await openShareCard({ ticket_photo_key: "ticket" });

    expect(within(card).UNSAFE_queryAllByType(PhotoImage)).toEqual([]);
  });
});

describe("CSV export", () => {
  async function exportDiary(shareFile) {
    const app = await renderDiaryScreens("/account", [buildDiaryEntry({ sync_state: "pending" })], {
      fileSharing: { shareFile },
    });
    await pressControl(/Export diary as CSV/);
    return app;
  }

  test("shares a Pro fan's pending entry", async () => {
    const shareFile = jest.fn();
    await signInTestUser({ is_pro: true });

    await exportDiary(shareFile);

    expect(shareFile).toHaveBeenCalledWith({
      name: "homestand-diary-2026-09-13.csv",
      mimeType: "text/csv",
      encoding: "utf8",
      content: expect.stringContaining("C8-12,1280"),
    });
  });

  test("opens the paywall for a free fan", async () => {
    const shareFile = jest.fn();
    await signInTestUser();

    const app = await exportDiary(shareFile);

    expect(app.getPathnameWithParams()).toBe("/paywall?reason=export");
    expect(shareFile).not.toHaveBeenCalled();
  });

  test("continues after the fan subscribes", async () => {
    const shareFile = jest.fn();
    await signInTestUser();
    await exportDiary(shareFile);

    await subscribeAndReturn();

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test("reports a file that cannot be written", async () => {
    await signInTestUser({ is_pro: true });

    await exportDiary(() => Promise.reject(new Error("disk is full")));

    expect(useSnackbarStore.getState().snackbar.message).toMatch("The file couldn't be created");
  });
});
