import { MainAction, Sheet, TextField } from "@fantamates/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useFormat } from "../i18n/format";
import { typedNumber } from "./typed-number";

interface Range {
  min: number;
  max: number;
  step?: number;
}

export interface RangedNumber {
  title: string;
  value: number;
  onChange: (value: number) => void;
  range: Range;
}

function isInRange(value: number, { min, max, step = 1 }: Range): boolean {
  const steps = value / step;
  return value >= min && value <= max && Math.abs(steps - Math.round(steps)) < 1e-9;
}

// The number pads of iOS, in the app and in Safari, have no minus sign.
const SIGNED_KEYBOARD = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
} as const);

export function NumberSheet(props: RangedNumber & { onClose: () => void }): ReactNode {
  const { title, value, range, onChange, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState(Number.isInteger(value) ? String(value) : format.number(value));
  const [wasRefused, setRefused] = useState(false);
  const rule = range.step
    ? t("settings.typing.stepped", { ...range })
    : t("settings.typing.whole", { ...range });

  function accept(): void {
    const typed = typedNumber(text);
    if (!isInRange(typed, range)) return setRefused(true);
    onChange(typed);
    onClose();
  }

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={<MainAction label={t("common.done")} onPress={accept} />}
    >
      <TextField
        label={t("settings.typing.label")}
        value={text}
        onChange={setText}
        hint={rule}
        error={wasRefused ? rule : null}
        keyboardType={range.min < 0 ? SIGNED_KEYBOARD : "decimal-pad"}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={accept}
      />
    </Sheet>
  );
}
