import axios, {
  type AxiosResponse,
  HttpStatusCode,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from "axios";
import { hasErrorCode } from "./apiError";
import { getAccessToken, getSessionUserId, invalidateAccessToken } from "./authSession";
import { anonymousClient, createHttpClient } from "./httpClient";

declare module "axios" {
  interface AxiosRequestConfig {
    /** Sends the request only as this user, for work that can outlive a sign-out. */
    userId?: string;
  }
}

const sendRequest = axios.getAdapter(axios.defaults.adapter);

/** The client for every authenticated route. It rejects with `ApiError`. */
export const apiClient = createHttpClient();
apiClient.defaults.adapter = sendAuthorizedRequest;

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
  anonymousClient.defaults.baseURL = apiUrl;
}

/** A request belongs to the user signed in when it is made, and never takes another's token. */
async function sendAuthorizedRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  try {
    return await sendRequestAsUser(config, config.userId ?? getSessionUserId());
  } catch (error) {
    // Public data such as scores keeps loading when the session ends during the request.
    const canRetryAsGuest = config.method === "get" && config.userId === undefined;
    if (!canRetryAsGuest || !hasErrorCode(error, "sign_in_required")) throw error;
    return sendRequestAsUser(config, null);
  }
}

/** Sends the request with the bearer token, and once more with a new token after a 401. */
async function sendRequestAsUser(
  config: InternalAxiosRequestConfig,
  userId: string | null,
): Promise<AxiosResponse> {
  const accessToken = await getAccessToken(userId);
  config.headers.setAuthorization(`Bearer ${accessToken}`);
  try {
    return await sendRequest(config);
  } catch (error) {
    if (!isAxiosError(error) || error.status !== HttpStatusCode.Unauthorized) throw error;
    invalidateAccessToken(accessToken);
    config.headers.setAuthorization(`Bearer ${await getAccessToken(userId)}`);
    return sendRequest(config);
  }
}
