import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Picks `2027-03-23` or `20:30` in the platform's own picker. */
export async function pick(label: string, value: string) {
  const mode = value.includes(":") ? "time" : "date";
  const chosen = new Date(mode === "time" ? `2000-01-01T${value}Z` : value);
  fireEvent.press(await screen.findByRole("button", { name: new RegExp(`^${label}(:|$)`) }));

  const picker =
    Platform.OS === "android"
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getByProps({ timeZoneName: "UTC" }).props;
  expect(picker.mode).toBe(mode);
  await act(async () => picker.onValueChange({}, chosen));
  if (Platform.OS === "ios")
    fireEvent.press(screen.getAllByRole("button", { name: "Close" }).at(-1)!);
}
