import axios, {
  type AxiosResponse,
  HttpStatusCode,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from "axios";
import { getAccessToken, invalidateAccessToken } from "./authSession";
import { anonymousClient, createHttpClient } from "./httpClient";

const sendRequest = axios.getAdapter(axios.defaults.adapter);

/** The client for every authenticated route. It rejects with `ApiError`. */
export const apiClient = createHttpClient();
apiClient.defaults.adapter = sendAuthorizedRequest;

export function setApiUrl(apiUrl: string): void {
  apiClient.defaults.baseURL = apiUrl;
  anonymousClient.defaults.baseURL = apiUrl;
}

/** Sends the request with the bearer token, and once more with a new token after a 401. */
async function sendAuthorizedRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const accessToken = await getAccessToken();
  config.headers.setAuthorization(`Bearer ${accessToken}`);
  try {
    return await sendRequest(config);
  } catch (error) {
    if (!isAxiosError(error) || error.status !== HttpStatusCode.Unauthorized) throw error;
    invalidateAccessToken(accessToken);
    config.headers.setAuthorization(`Bearer ${await getAccessToken()}`);
    return sendRequest(config);
  }
}
