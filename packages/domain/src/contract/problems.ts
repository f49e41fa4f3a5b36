import type { z, ZodType } from "zod";

import { ApiError, type FieldProblem, type MessageValues } from "./api-error";
import { isErrorCode } from "./errors";

type Issue = z.core.$ZodIssue;
type Cause = Omit<FieldProblem, "path">;

const MOST_PROBLEMS = 20;

function wrongType(issue: z.core.$ZodIssueInvalidType): Cause {
  if ((issue.input ?? "") === "") return { code: "field_required" };
  if (issue.expected === "int") return { code: "number_not_whole" };
  return { code: issue.expected === "number" ? "number_expected" : "field_invalid" };
}

function tooSmall(issue: z.core.$ZodIssueTooSmall): Cause {
  const values = { min: Number(issue.minimum) };
  if (issue.input === "") return { code: "field_required" };
  if (issue.origin === "string") return { code: "text_too_short", values };
  return { code: issue.origin === "array" ? "list_too_short" : "number_too_small", values };
}

function tooBig(issue: z.core.$ZodIssueTooBig): Cause {
  const values = { max: Number(issue.maximum) };
  if (issue.origin === "string") return { code: "text_too_long", values };
  return { code: issue.origin === "array" ? "list_too_long" : "number_too_large", values };
}

function causeOf(issue: Issue): Cause {
  switch (issue.code) {
    case "invalid_type":
      return wrongType(issue);
    case "too_small":
      return tooSmall(issue);
    case "too_big":
      return tooBig(issue);
    case "not_multiple_of":
      return { code: "number_off_step", values: { step: issue.divisor } };
    case "unrecognized_keys":
      return { code: "field_unknown", values: { name: (issue.keys[0] ?? "").slice(0, 40) } };
    default: {
      if (issue.input === "") return { code: "field_required" };
      const values: MessageValues | undefined = issue.code === "custom" ? issue.params : undefined;
      return { code: isErrorCode(issue.message) ? issue.message : "field_invalid", values };
    }
  }
}

/**
 * Parses input for the server and the app's forms alike. Throws `invalid_input` with each
 * field's first problem as a code, which the reader's side puts into words.
 */
export function parseInput<Schema extends ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const problems = new Map<string, FieldProblem>();
  for (const issue of result.error.issues) {
    const path = issue.path.join(".");
    if (!problems.has(path)) problems.set(path, { path, ...causeOf(issue) });
    if (problems.size === MOST_PROBLEMS) break;
  }
  throw new ApiError("invalid_input", { fields: [...problems.values()] });
}
