import type { ReactNode } from "react";

import type { DateTimeFieldProps } from "./picker-field-props";
import { PickerField } from "./PickerField";

export function DateField(props: DateTimeFieldProps): ReactNode {
  return <PickerField mode="date" {...props} />;
}

export function TimeField(props: DateTimeFieldProps): ReactNode {
  return <PickerField mode="time" {...props} />;
}
