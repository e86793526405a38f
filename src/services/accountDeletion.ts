import { apiClient } from "./apiClient";
import { endUserSession } from "./authSession";

/** Deletes the account on the server, then everything of it on this phone. */
export async function deleteAccount(userId: string): Promise<void> {
  await apiClient.delete("/me", { userId });
  await endUserSession();
}
