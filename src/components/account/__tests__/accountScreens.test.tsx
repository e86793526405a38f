import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Linking } from "react-native";
import AboutScreen from "@/app/account/about";
import DeleteAccountScreen from "@/app/account/delete";
import ProfileScreen from "@/app/account/profile";
import { AccountActions } from "@/components/account/AccountActions";
import { AccountHeader } from "@/components/account/AccountHeader";
import { getCurrentUser, useAuthStore } from "@/stores/authStore";
import { buildUserProfile, signInTestUser } from "@/testing/accounts";
import { buildDiaryEntry } from "@/testing/builders/diary";
import { getCurrentDiary, getDiaryEntries, storeDiaryEntries } from "@/testing/diary";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { createWrapper } from "@/testing/render";

const ROUTES = {
  index: () => (
    <>
      <AccountHeader />
      <AccountActions />
    </>
  ),
  "account/about": AboutScreen,
  "account/delete": DeleteAccountScreen,
  "account/profile": ProfileScreen,
};

async function renderAccount(userOverrides = {}, entries = []) {
  await signInTestUser(userOverrides);
  await storeDiaryEntries(entries);
  renderRouter(ROUTES, { wrapper: createWrapper() });
}

/** A dialog renders after the screen, so its button is the last with its name. */
function pressLastButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
}

test.each([
  ["synced", "1 diary entry backed up"],
  ["pending", "1 diary entry not backed up yet"],
])("the profile card reports a %s entry", async (sync_state, expectedText) => {
  await renderAccount({}, [buildDiaryEntry({ sync_state })]);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test("a suspension shows its end in Taipei time", async () => {
  await renderAccount({ suspended_until: "2099-09-19T11:30:00Z" });

  expect(screen.getByText(/suspended until .*19:30/)).toBeVisible();
});

test("an expired session names the account to sign in to", async () => {
  await renderAccount();

  act(() => void useAuthStore.setState({ isSessionExpired: true }));

  expect(screen.getByText(/Sign in as an@example.com/)).toBeVisible();
});

describe("signing out with a pending entry", () => {
  beforeEach(async () => {
    await renderAccount({}, [buildDiaryEntry({ sync_state: "pending" })]);
    pressLastButton("Sign out");
  });

  test("warns first", () => {
    expect(screen.getByText(/1 diary entry isn't backed up yet/)).toBeVisible();
  });

  test("keeps the entry for that account only", async () => {
    const accountDiary = getCurrentDiary();

    pressLastButton("Sign out");

    await screen.findByText("You're browsing as a guest");
    expect(getDiaryEntries()).toEqual([]);
    expect(getDiaryEntries(accountDiary)).toHaveLength(1);
  });
});

describe("removing an expired account from the phone", () => {
  beforeEach(async () => {
    await renderAccount({}, [buildDiaryEntry({ sync_state: "pending" })]);
    act(() => void useAuthStore.setState({ isSessionExpired: true }));
    pressLastButton("Remove from this phone");
  });

  test("warns of an entry that is not backed up", () => {
    expect(screen.getByText(/1 entry isn't backed up/)).toBeVisible();
  });

  test("erases its diary", async () => {
    const accountDiary = getCurrentDiary();

    pressLastButton("Remove");

    await screen.findByText("You're browsing as a guest");
    expect(getDiaryEntries(accountDiary)).toEqual([]);
  });
});

describe("deleting the account", () => {
  async function confirmDeletion() {
    await renderAccount({}, [buildDiaryEntry()]);
    const accountDiary = getCurrentDiary();
    act(() => router.push("/account/delete"));
    pressLastButton("Delete account");
    pressLastButton("Delete permanently");
    return accountDiary;
  }

  test("clears its diary from the phone", async () => {
    mockRoute("delete", "/me", {});

    const accountDiary = await confirmDeletion();

    await screen.findByText("You're browsing as a guest");
    expect(getDiaryEntries(accountDiary)).toEqual([]);
  });

  test("removes nothing when the server is unreachable", async () => {
    const accountDiary = await confirmDeletion();

    await screen.findByText(/Can't reach Homestand/);
    expect(getCurrentUser()).not.toBeNull();
    expect(getDiaryEntries(accountDiary)).toHaveLength(1);
  });
});

describe("editing the display name", () => {
  beforeEach(async () => {
    await renderAccount({ display_name: "天母小安" });
    pressLastButton(/天母小安/);
    fireEvent.changeText(screen.getByLabelText("Display name"), "外野小安");
  });

  test("saving returns to the profile with the new name", async () => {
    mockRoute("patch", "/me", buildUserProfile({ display_name: "外野小安" }));

    pressLastButton("Save");

    expect(await screen.findByRole("button", { name: /外野小安/ })).toBeVisible();
  });

  test("a refusal is explained and keeps the text", async () => {
    mockRefusal("patch", "/me", "display_name_rejected");

    pressLastButton("Save");

    await screen.findByText("That name breaks the community rules. Try another.");
    expect(screen.getByLabelText("Display name")).toHaveDisplayValue("外野小安");
  });

  test("going back discards the edit only after confirmation", async () => {
    pressLastButton("Back");
    await screen.findByText("Discard the new name?");

    pressLastButton("Discard");

    expect(await screen.findByRole("button", { name: /天母小安/ })).toBeVisible();
  });
});

test.each([
  ["Privacy Policy", "http://localhost/legal/en/privacy"],
  ["support@example.com", "mailto:support@example.com"],
])("About opens %s", async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  mockRoute("get", "/contact", { email: "support@example.com" });
  renderRouter(ROUTES, { initialUrl: "/account/about", wrapper: createWrapper() });

  fireEvent.press(await screen.findByText(label));

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(expectedUrl));
});
