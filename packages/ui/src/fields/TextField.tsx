import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, type Ref, useId, useState } from "react";
import { TextInput, type TextInputProps, type TextStyle } from "react-native";

import { IconButton } from "../controls/IconButton";
import { space } from "../theme/measures";
import { useColors, useUi } from "../theme/ui-context";
import { Field, type FieldProps } from "./Field";
import { InputBox, inputStyle } from "./InputBox";

type Replaced = "onChange" | "onChangeText" | "onBlur" | "onFocus" | "style" | "secureTextEntry";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, Replaced> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  secret?: boolean;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

const multilineStyle: TextStyle = {
  minHeight: 96,
  paddingVertical: space.lg,
  textAlignVertical: "top",
};

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, error, onChange, onBlur, secret, disabled, ...input } = props;
  const { labels } = useUi();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <InputBox focused={focused} invalid={!!error} disabled={disabled}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          readOnly={disabled}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors.muted}
          {...(secret && { autoCapitalize: "none", autoCorrect: false })}
          {...input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            inputStyle,
            { color: disabled ? colors.muted : colors.text },
            input.multiline && multilineStyle,
          ]}
        />
        {secret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            size={20}
            color="muted"
            label={revealed ? labels.hidePassword : labels.showPassword}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </InputBox>
    </Field>
  );
}
