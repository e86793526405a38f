import { HttpStatusCode, isAxiosError } from "axios";
import type { ErrorResponse } from "@/types/api";

/** The server's codes, and `network_error` for a request that received no response. */
export type ApiErrorCode = ErrorResponse["code"] | "network_error";

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ErrorResponse["details"] = {},
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, "network_error", "service_unavailable", "internal_error");
}

/** Converts an axios error to an `ApiError`, and returns any other error unchanged. */
export function convertHttpError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | undefined>(error)) return error;
  if (!error.response) return new ApiError("network_error", error.message);

  const { data, status } = error.response;
  if (data?.code) return new ApiError(data.code, data.message ?? error.message, data.details);
  // The body size limit and a proxy's errors are answered before the API's error handlers run.
  const isTooLarge = status === HttpStatusCode.PayloadTooLarge;
  return new ApiError(isTooLarge ? "payload_too_large" : "service_unavailable", error.message);
}
