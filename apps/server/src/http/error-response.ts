import { ApiError, type ErrorReply } from "@fantamates/domain/contract/api-error";
import { type ErrorCode, errorStatuses } from "@fantamates/domain/contract/errors";
import type { TFunction } from "i18next";
import type { Logger } from "pino";

import { isConnectionLoss } from "../db/errors";
import { translators } from "../translate";
import type { Http } from "./handler";
import { requestLanguage } from "./request-input";

function messageOf({ code, details }: ApiError, t: TFunction): string {
  const word = (cause: ErrorCode, replace: object = {}): string =>
    t(`errors.${cause}`, { replace });
  const field = details?.fields?.[0];
  if (code !== "invalid_input" || !field) return word(code, details);
  return `${field.path || "body"}: ${word(field.code, field.values)}`;
}

function asRefusal(error: Error, http: Http, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  log.error(
    { err: error, requestId: http.get("requestId"), route: http.get("routeName") },
    "request failed",
  );
  return new ApiError(isConnectionLoss(error) ? "unavailable" : "internal");
}

export function errorResponse(error: Error, http: Http, log: Logger): Response {
  const refusal = asRefusal(error, http, log);
  const { code, details } = refusal;
  const message = messageOf(refusal, translators[requestLanguage(http)].t);
  if (typeof details?.retryAfter === "number")
    http.header("Retry-After", String(details.retryAfter));
  return http.json({ error: { code, message, details } } satisfies ErrorReply, errorStatuses[code]);
}
