import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CodeForm } from "@/components/account/CodeForm";
import { EmailForm } from "@/components/account/EmailForm";
import { GuestDiaryNotice } from "@/components/account/GuestDiaryNotice";
import { getCurrentUser, useAuthStore } from "@/stores/authStore";
import { buildSignInResult, buildUserProfile } from "@/testing/accounts";
import { buildDiaryEntries } from "@/testing/builders/diary";
import { storeDiaryEntries } from "@/testing/diary";
import { pressButton } from "@/testing/interactions";
import { mockRefusal, mockRoute } from "@/testing/mockServer";
import { renderComponent, setOnline } from "@/testing/render";

const EMAIL = "an@example.com";

describe("EmailForm", () => {
  test.each([
    ["invalid_request", {}, "Enter an email address like you@example.com."],
    ["mail_unavailable", {}, "We can't send email right now. Try again in a few minutes."],
    ["rate_limited", { retry_after_seconds: 610 }, "Too many tries. Try again in 11 minutes."],
    ["rate_limited", { retry_after_seconds: 21_000 }, "Too many tries. Try again in 6 hours."],
  ])("explains the refusal %s %j", async (code, details, expectedMessage) => {
    mockRefusal("post", "/auth/request", code, details);
    renderComponent(<EmailForm onCodeSent={jest.fn()} />);

    fireEvent.changeText(screen.getByLabelText("Email"), EMAIL);
    await pressButton("Send code");

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test("is disabled offline, with the reason", () => {
    renderComponent(<EmailForm onCodeSent={jest.fn()} />);

    setOnline(false);

    expect(screen.getByRole("button", { name: "Send code" })).toBeDisabled();
    expect(screen.getByText("You're offline. Connect to sign in.")).toBeVisible();
  });

  test("starts with the email of an expired session", () => {
    useAuthStore.setState({ account: buildUserProfile({ email: EMAIL }), isSessionExpired: true });

    renderComponent(<EmailForm onCodeSent={jest.fn()} />);

    expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
  });
});

describe("CodeForm", () => {
  function renderCodeForm() {
    const onSignedIn = jest.fn();
    const sentCode = { email: EMAIL, resendAt: Date.now() + 60_000 };
    renderComponent(<CodeForm sentCode={sentCode} onSignedIn={onSignedIn} />);
    return onSignedIn;
  }

  function enterCode(text: string) {
    fireEvent.changeText(screen.getByLabelText("6-digit code"), text);
  }

  test("signs in as soon as the code is complete", async () => {
    mockRoute("post", "/auth/verify", buildSignInResult());
    const onSignedIn = renderCodeForm();

    enterCode("482 917");

    await waitFor(() => expect(onSignedIn).toHaveBeenCalled());
    expect(getCurrentUser()?.email).toBe(EMAIL);
  });

  test("asks for the missing digits", async () => {
    renderCodeForm();
    enterCode("482");

    await pressButton("Sign in");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter all 6 digits.");
  });

  test.each([
    [4, "That code isn't right. 4 tries left."],
    [1, "That code isn't right. 1 try left."],
  ])("shows that %i attempts remain", async (remaining_attempts, expectedMessage) => {
    mockRefusal("post", "/auth/verify", "code_incorrect", { remaining_attempts });
    renderCodeForm();

    enterCode("482917");

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  });

  test.each([
    [18_000, "Send a new code in 0:42"],
    [60_000, "Send a new code"],
  ])("after %i ms shows '%s'", (elapsedMs, expectedText) => {
    jest.useFakeTimers();
    renderCodeForm();

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test("a code without attempts left can be replaced before the countdown ends", async () => {
    mockRefusal("post", "/auth/verify", "code_attempts_exhausted");
    mockRoute("post", "/auth/request", { email: EMAIL, resend_after_seconds: 60 });
    renderCodeForm();
    enterCode("482917");

    await pressButton("Send a new code");

    await screen.findByText(/Send a new code in/);
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });
});

test("GuestDiaryNotice counts the entries that signing in backs up", async () => {
  await storeDiaryEntries(buildDiaryEntries(3));

  renderComponent(<GuestDiaryNotice />);

  expect(screen.getByText(/The 3 diary entries on this phone/)).toBeVisible();
});
