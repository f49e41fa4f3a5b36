import type { ErrorCode } from "./errors";

/** Values that an error's message may quote, such as the limit that was passed. */
export type MessageValues = Record<string, string | number>;

export interface FieldProblem {
  /** Dotted, as in `ratings.2.vote`; empty when the whole body is wrong. */
  path: string;
  code: ErrorCode;
  values?: MessageValues;
}

export interface ErrorDetails {
  fields?: FieldProblem[];
  [name: string]: unknown;
}

export interface ErrorReply {
  error: { code: ErrorCode; message: string; details?: ErrorDetails };
}

/** A refusal: thrown by the server's services, and again by the client when it arrives. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, details?: ErrorDetails) {
    super(code);
    this.code = code;
    this.details = details;
  }
}
