import type { FieldProps } from "./Field";

export interface DateTimeFieldProps extends FieldProps {
  /** "YYYY-MM-DD" for a date, "HH:mm" for a time, and "" for none. */
  value: string;
  onChange: (value: string) => void;
  /** Offers a button that empties the field. */
  optional?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

export interface PickerFieldProps extends DateTimeFieldProps {
  mode: "date" | "time";
}
