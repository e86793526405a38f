import { Stack } from "expo-router";

/** A stack of its own, so that one pop returns from any step to the screen that opened it. */
export default function SignInLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
