import { ApiError } from "@fantamates/domain/contract/api-error";
import { get } from "react-hook-form";

export interface FormProblem {
  /** Undefined when it concerns no one field. */
  field: string | undefined;
  message: string;
}

interface Placing {
  values: object;
  fieldFor: Partial<Record<string, string>>;
  errorText: (error: unknown) => string;
}

/** Places a failure beside the fields that it concerns, whether the form or the server found it. */
export function problemsOf(
  error: unknown,
  { values, fieldFor, errorText }: Placing,
): FormProblem[] {
  const fields = error instanceof ApiError ? error.details?.fields : undefined;
  if (!fields?.length) {
    const field = error instanceof ApiError ? fieldFor[error.code] : undefined;
    return [{ field, message: errorText(error) }];
  }
  return fields.map(({ path, code, values: quoted }) => ({
    field: fieldFor[code] ?? fieldFor[path] ?? (isField(values, path) ? path : undefined),
    message: errorText(new ApiError(code, quoted)),
  }));
}

function isField(values: object, path: string): boolean {
  const value: unknown = get(values, path);
  // A group of fields has no place of its own to show a message.
  return value === null || (value !== undefined && typeof value !== "object");
}
