import type { ReactNode } from "react";

import { Segmented, type SegmentedProps } from "../controls/Segmented";
import { Field, type FieldProps } from "./Field";

export function SegmentedField<const Value extends string | number>({
  hint,
  error,
  ...segmented
}: FieldProps & SegmentedProps<Value>): ReactNode {
  return (
    <Field label={segmented.label} hint={hint} error={error}>
      <Segmented {...segmented} />
    </Field>
  );
}
