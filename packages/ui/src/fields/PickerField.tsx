import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { IconButton } from "../controls/IconButton";
import { Sheet } from "../overlays/Sheet";
import { useColors, useUi } from "../theme/ui-context";
import { Field } from "./Field";
import { InputBox, InputButton } from "./InputBox";
import type { PickerFieldProps } from "./picker-field-props";

type Mode = PickerFieldProps["mode"];

// The value has no zone, so the picker runs in UTC, where no clock change can shift it.
const ZONE = "UTC";

function toInstant(mode: Mode, value: string): Date {
  if (value) return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
  const now = new Date();
  return new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate(), now.getHours()));
}

function toValue(mode: Mode, instant: Date): string {
  const iso = instant.toISOString();
  return mode === "date" ? iso.slice(0, 10) : iso.slice(11, 16);
}

export function PickerField(props: PickerFieldProps): ReactNode {
  const { mode, label, hint, error, value, onChange, optional, disabled } = props;
  const { labels, locale, scheme } = useUi();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const instant = toInstant(mode, value);
  const picker = {
    mode,
    value: instant,
    timeZoneName: ZONE,
    onValueChange: (_event: unknown, chosen: Date) => onChange(toValue(mode, chosen)),
  };
  const text =
    mode === "time"
      ? value
      : instant.toLocaleDateString(locale, {
          day: "numeric",
          month: "short",
          year: "numeric",
          timeZone: ZONE,
        });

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
          text={value ? text : undefined}
          icon={mode === "date" ? Calendar : Clock}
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
