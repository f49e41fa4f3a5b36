import { ApiError, type ErrorDetails } from "@fantamates/domain/contract/api-error";
import { errorStatuses, isErrorCode } from "@fantamates/domain/contract/errors";

/** The server was not heard from. The request may or may not have reached it. */
export class NoAnswerError extends Error {
  override readonly name = "NoAnswerError";

  constructor(reason: string) {
    super(`No answer from the server: ${reason}`);
  }
}

/** What an error reply may hold when a proxy or a Wi-Fi portal answered in the server's place. */
export type UntrustedErrorReply = { error?: { code?: string; details?: ErrorDetails } } | null;

export function failureOf(status: number, reply: UntrustedErrorReply): ApiError | NoAnswerError {
  const { code, details } = reply?.error ?? {};
  if (typeof code !== "string") return new NoAnswerError(`HTTP ${status}`);
  if (isErrorCode(code)) return new ApiError(code, details);
  // A newer server may know codes that this release does not.
  return new ApiError(status >= 500 ? "internal" : "invalid_input");
}

/** True when the same call may well succeed later, false when it was refused for what it asks. */
export function isTemporary(error: unknown): boolean {
  if (!(error instanceof ApiError)) return true;
  const status = errorStatuses[error.code];
  return error.code === "unauthorized" || status === 429 || status >= 500;
}
