import { act, fireEvent, screen } from "@testing-library/react-native";

export async function tap(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
