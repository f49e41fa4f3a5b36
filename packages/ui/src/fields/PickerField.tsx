import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { IconButton } from "../controls/IconButton";
import { Sheet } from "../overlays/Sheet";
import { useColors, useUi } from "../theme/ui-context";
import { Field } from "./Field";
import { InputBox, InputButton } from "./InputBox";
import type { PickerFieldProps } from "./picker-field-props";
import { PICKER_ICONS, PICKER_ZONE, toInstant, toText, toValue } from "./picker-value";

export function PickerField(props: PickerFieldProps): ReactNode {
  const { mode, label, hint, error, value, onChange, optional, disabled } = props;
  const { labels, locale, scheme } = useUi();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const instant = toInstant(mode, value);
  const picker = {
    mode,
    value: instant,
    timeZoneName: PICKER_ZONE,
    onValueChange: (_event: unknown, chosen: Date) => onChange(toValue(mode, chosen)),
  };

  const openPicker = (): void => {
    if (Platform.OS === "android") return DateTimePickerAndroid.open({ ...picker, is24Hour: true });
    // iOS reports changes only, so what it first shows could not otherwise be chosen.
    if (!value) onChange(toValue(mode, instant));
    setOpen(true);
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox invalid={!!error} disabled={disabled}>
        <InputButton
          label={label}
          text={toText(mode, value, locale)}
          placeholder={props.placeholder}
          icon={PICKER_ICONS[mode]}
          expanded={open}
          disabled={disabled}
          onPress={openPicker}
        />
        {optional && value !== "" && !disabled && (
          <IconButton icon={X} size={18} label={labels.clear} onPress={() => onChange("")} />
        )}
      </InputBox>
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...picker}
          display={mode === "date" ? "inline" : "spinner"}
          locale={locale}
          themeVariant={scheme}
          accentColor={colors.action}
          style={{ alignSelf: "center" }}
        />
      </Sheet>
    </Field>
  );
}
