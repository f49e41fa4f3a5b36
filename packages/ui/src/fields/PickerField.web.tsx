import { XStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useId, useState } from "react";

import { IconButton } from "../controls/IconButton";
import { useColors, useUi } from "../theme/ui-context";
import { Field } from "./Field";
import { InputBox, InputCover, inputStyle } from "./InputBox";
import type { PickerFieldProps } from "./picker-field-props";
import { PICKER_ICONS, toText } from "./picker-value";

// Without a last date, browsers let the year run to six digits.
const LAST_DATE = "9999-12-31";

/** A browser writes the value in its own language, so its input shows only while it is in use. */
export function PickerField(props: PickerFieldProps): ReactNode {
  const { mode, label, hint, error, value, onChange, optional, disabled } = props;
  const { labels, locale, scheme } = useUi();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <InputBox focused={focused} invalid={!!error} disabled={disabled}>
        <XStack flex={1} alignSelf="stretch" minWidth={0}>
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
              opacity: focused ? 1 : 0,
            }}
          />
          {!focused && (
            <InputCover
              text={toText(mode, value, locale)}
              placeholder={props.placeholder}
              icon={PICKER_ICONS[mode]}
              disabled={disabled}
            />
          )}
        </XStack>
        {optional && value !== "" && !disabled && (
          <IconButton icon={X} size={18} label={labels.clear} onPress={() => onChange("")} />
        )}
      </InputBox>
    </Field>
  );
}
