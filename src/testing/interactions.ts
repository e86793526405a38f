import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the control, presses it, and renders the updates that need no timer or response. */
export async function pressByRole(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressByRole("button", name);
}
