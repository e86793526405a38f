import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { signInTestUser, subscribeAndReturn } from "@/testing/accounts";
import { buildDiaryEntries, buildDiaryEntry } from "@/testing/builders/diary";
import { getDiaryEntries, storeDiaryEntries } from "@/testing/diary";
import { pressControl, renderDiaryScreens, saveForm, typeText } from "./diaryScreens";

async function pressAddToDiary(existingEntries = []) {
  const app = await renderDiaryScreens("/game", existingEntries);
  await pressControl("Add to diary");
  return app;
}

async function editEntry(entry) {
  await renderDiaryScreens(`/diary/${entry.id}`, [entry]);
  await pressControl("Edit");
}

describe("input", () => {
  test("a new entry has the game and the favorite team", async () => {
    await pressAddToDiary();

    expect(await saveForm()).toMatchObject({
      game: { id: "2026-A-301" },
      supported_team_id: "AAA011",
    });
  });

  test("the supported team can be changed", async () => {
    await pressAddToDiary();

    await pressControl("Cheering for: Dragons");
    await pressControl("Guardians", "radio");

    expect((await saveForm()).supported_team_id).toBe("AEO011");
  });

  test("spending is saved as people type it", async () => {
    await pressAddToDiary();

    await typeText("Spending", "１，２８０元");

    expect((await saveForm()).spend_twd).toBe(1280);
  });

  test("an ambiguous amount is explained and not saved", async () => {
    await pressAddToDiary();

    await typeText("Spending", "12,80");

    expect(await saveForm()).toBeUndefined();
    expect(screen.getByRole("alert")).toHaveTextContent(/digits only/);
  });

  test.each([
    ["Seat", 43],
    ["Note", 503],
  ])("%s with %i characters says how many to remove", async (label, length) => {
    await pressAddToDiary();

    await typeText(label, "好".repeat(length));

    expect(await saveForm()).toBeUndefined();
    expect(screen.getByText(/Remove 3\./)).toBeOnTheScreen();
  });

  test("names left in the companion field are saved", async () => {
    await pressAddToDiary();
    await typeText("Companions", "An");
    fireEvent(screen.getByLabelText("Companions"), "submitEditing");

    await typeText("Companions", "阿哲、媽媽");

    expect((await saveForm()).companions).toEqual(["An", "阿哲", "媽媽"]);
  });

  test("an earlier companion is added from a suggestion", async () => {
    await pressAddToDiary(buildDiaryEntries(1, { companions: ["An"] }));

    await pressControl("Add An");

    expect((await saveForm()).companions).toEqual(["An"]);
  });

  test("an entry with ten merged photos says how many to remove", async () => {
    await editEntry(buildDiaryEntry({ photo_keys: [..."abcdefghij"] }));

    await saveForm();

    expect(screen.getByText(/Remove 1 photo\./)).toBeOnTheScreen();
  });
});

describe("saving", () => {
  test("two quick presses save one entry", async () => {
    await pressAddToDiary();

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await saveForm();

    expect(getDiaryEntries()).toHaveLength(1);
  });

  test("a failed save is shown, and its text is kept for the next attempt", async () => {
    await pressAddToDiary();
    await typeText("Note", "Walk-off");
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("disk is full"));

    await saveForm();

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect((await saveForm()).note).toBe("Walk-off");
  });

  test("a photo that syncs in during an edit does not count as removed", async () => {
    const entry = buildDiaryEntry();
    await editEntry(entry);

    await storeDiaryEntries([{ ...entry, photo_keys: ["from-second-phone"] }]);

    expect((await saveForm()).unsynced_write.removed_photo_keys).toEqual([]);
  });
});

describe("going back", () => {
  test("closes an unedited form", async () => {
    const app = await pressAddToDiary();

    act(() => router.back());

    expect(app.getPathname()).toBe("/game");
  });

  test.each([
    ["Cancel", "/diary/new"],
    ["Discard", "/game"],
  ])("from an edited form asks first, and %s leads to %s", async (choice, expectedPath) => {
    const app = await pressAddToDiary();
    await typeText("Seat", "C8");

    act(() => router.back());
    await pressControl(choice);

    expect(app.getPathname()).toBe(expectedPath);
  });
});

describe("free limits", () => {
  test("a 21st entry opens the paywall instead of the editor", async () => {
    const app = await pressAddToDiary(buildDiaryEntries(20));

    expect(app.getPathnameWithParams()).toBe("/paywall?reason=diary_entries");
  });

  test("a 21st entry opens the editor after the fan subscribes", async () => {
    await signInTestUser();
    const app = await pressAddToDiary(buildDiaryEntries(20));

    await subscribeAndReturn();

    expect(app.getPathname()).toBe("/diary/new");
  });

  test("photos on a fourth entry open the paywall instead of the picker", async () => {
    const app = await pressAddToDiary(buildDiaryEntries(3, { photo_keys: ["photo"] }));

    await pressControl("Add photos");

    expect(app.getPathnameWithParams()).toBe("/paywall?reason=diary_photos");
  });

  test("a game that has an entry opens it, even at the limit", async () => {
    const entry = buildDiaryEntry();
    const app = await renderDiaryScreens("/game", [entry, ...buildDiaryEntries(20)]);

    await pressControl("In diary");

    expect(app.getPathname()).toBe(`/diary/${entry.id}`);
  });
});
