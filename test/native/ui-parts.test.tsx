import { Button, ChoiceField, DateField, Sheet, Text, TimeField, useConfirm } from "@fantamates/ui";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { Modal, Platform } from "react-native";

import { openApp } from "./support/open-app";
import { tap } from "./support/tap";

const show = (Part: ComponentType) => openApp("/part", { routes: { "./part.tsx": Part } });

function openPicker() {
  return Platform.OS === "android"
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.UNSAFE_getByProps({ timeZoneName: "UTC" }).props;
}

test.each([
  {
    Part: DateField,
    value: "2027-02-20",
    text: /20/,
    shows: "2027-02-20",
    picked: "2027-02-21T00:30:00Z",
    gives: "2027-02-21",
  },
  {
    Part: TimeField,
    value: "20:30",
    text: /20:30/,
    shows: "T20:30",
    picked: "2027-03-28T02:30:00Z",
    gives: "02:30",
  },
])(
  "the phone's picker turns $value into $gives, whatever its zone",
  async ({ Part, ...example }) => {
    const onChange = jest.fn();
    await show(() => <Part label="When" value={example.value} onChange={onChange} />);
    fireEvent.press(await screen.findByRole("button", { name: example.text }));

    const picker = openPicker();
    expect(picker.timeZoneName).toBe("UTC");
    expect(picker.value.toISOString()).toContain(example.shows);
    await act(async () => picker.onValueChange({}, new Date(example.picked)));
    expect(onChange.mock.calls).toEqual([[example.gives]]);
  },
);

test("a long choice is searched without minding accents or case", async () => {
  const onChange = jest.fn();
  const options = ["Niccolò", ..."ABCDEFGHI".split("")].map((label) => ({ value: label, label }));
  await show(() => (
    <ChoiceField label="Player" options={options} value={null} onChange={onChange} />
  ));
  await tap("Player");
  fireEvent.changeText(await screen.findByLabelText("Search"), "NICCOLO");
  expect(screen.queryByRole("button", { name: "A" })).toBeNull();
  await tap("Niccolò");
  expect(onChange).toHaveBeenCalledWith("Niccolò");
});

test("a question asked from a sheet opens inside it, and the system's way back declines", async () => {
  const answered = jest.fn();
  await show(function Asker() {
    const confirm = useConfirm();
    return (
      <Sheet open title="Payment" onClose={jest.fn()}>
        <Button
          label="Delete"
          onPress={() => confirm({ title: "Sure?", confirmLabel: "Yes" }).then(answered)}
        />
      </Sheet>
    );
  });
  await tap("Delete");
  const [sheet, dialog] = screen.UNSAFE_getAllByType(Modal);
  expect(within(sheet!).getByText("Sure?")).toBeOnTheScreen();
  if (Platform.OS === "ios") {
    // A second modal could not be closed together with the sheet.
    expect(dialog).toBeUndefined();
    fireEvent(screen.getByText("Sure?"), "accessibilityEscape");
  } else fireEvent(dialog!, "requestClose");
  await waitFor(() => expect(answered).toHaveBeenCalledWith(false));
});

test("body text follows the phone's text size all the way, and a title part of it", async () => {
  await show(() => (
    <>
      <Text variant="title">Title</Text>
      <Text>Body</Text>
    </>
  ));
  expect(await screen.findByText("Title")).toHaveProp("maxFontSizeMultiplier", 1.4);
  expect(screen.getByText("Body")).not.toHaveProp("maxFontSizeMultiplier");
});

test("text that is meant to be copied can be selected", async () => {
  await show(() => <Text copyable>B4RSP7</Text>);
  expect(await screen.findByText("B4RSP7")).toHaveProp("selectable", true);
});
