import axios, { type AxiosInstance } from "axios";
import { convertHttpError } from "./apiError";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Creates an axios instance that rejects with `ApiError`. */
export function createHttpClient(): AxiosInstance {
  const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(undefined, (error) => Promise.reject(convertHttpError(error)));
  return client;
}

/** The client for the routes that issue tokens, and so take none. */
export const anonymousClient = createHttpClient();
