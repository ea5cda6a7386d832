import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime } from "./renderApp";

/** Waits for the button, presses it, and lets the resulting requests and sheet transitions finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(0);
}
