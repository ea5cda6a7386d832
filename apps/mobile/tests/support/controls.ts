import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

/** Waits for the control, presses it, and lets the resulting requests and sheet transitions finish. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}
