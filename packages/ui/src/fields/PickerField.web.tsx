import X from "lucide-react-native/icons/x";
import { type ReactNode, useId, useState } from "react";

import { IconButton } from "../controls/IconButton";
import { useColors, useUi } from "../theme/ui-context";
import { Field } from "./Field";
import { InputBox, inputStyle } from "./InputBox";
import type { PickerFieldProps } from "./picker-field-props";

// Without a last date, browsers let the year run to six digits.
const LAST_DATE = "9999-12-31";

export function PickerField(props: PickerFieldProps): ReactNode {
  const { mode, label, hint, error, value, onChange, optional, disabled } = props;
  const { labels, scheme } = useUi();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <InputBox focused={focused} invalid={!!error} disabled={disabled}>
        <input
          type={mode}
          max={mode === "date" ? LAST_DATE : undefined}
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          disabled={disabled}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            ...inputStyle,
            paddingRight: optional && value ? 0 : inputStyle.paddingRight,
            border: 0,
            background: "none",
            colorScheme: scheme,
            color: value && !disabled ? colors.text : colors.muted,
          }}
        />
        {optional && value !== "" && !disabled && (
          <IconButton icon={X} size={18} label={labels.clear} onPress={() => onChange("")} />
        )}
      </InputBox>
    </Field>
  );
}
