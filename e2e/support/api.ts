import axios from "axios";
import { API_URL } from "./addresses";

/** Returns a client that calls the API with a user's token, without a phone. */
export function createApiClient({ access_token }: { access_token: string }) {
  return axios.create({ baseURL: API_URL, headers: { Authorization: `Bearer ${access_token}` } });
}

export async function createGuestClient() {
  return createApiClient((await axios.post(`${API_URL}/auth/guest`)).data);
}
