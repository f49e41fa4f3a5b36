import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";

import type { Option } from "../controls/Segmented";
import { ChoiceSheet } from "./ChoiceSheet";
import { Field, type FieldProps } from "./Field";
import { InputBox, InputButton } from "./InputBox";

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => unknown;
  placeholder?: string;
  disabled?: boolean;
}

export function ChoiceField<const Value extends string | number>(
  props: ChoiceFieldProps<Value>,
): ReactNode {
  const { label, hint, error, options, value, onChange, placeholder, disabled } = props;
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox invalid={!!error} disabled={disabled}>
        <InputButton
          label={label}
          text={options.find((option) => option.value === value)?.label}
          placeholder={placeholder}
          icon={ChevronDown}
          expanded={open}
          disabled={disabled}
          onPress={() => setOpen(true)}
        />
      </InputBox>
      <ChoiceSheet
        open={open}
        title={label}
        options={options}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}
