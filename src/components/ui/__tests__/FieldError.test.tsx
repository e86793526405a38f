import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { FieldError } from "../TextField";

test("a screen reader announces a field's error", () => {
  render(<FieldError message="Enter an email." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter an email.");
});
