import { act, fireEvent, screen } from "expo-router/testing-library";

import { getSessionToken } from "@/stores/sessionStore";

import { createInMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { createGame } from "../../dev/inMemoryApi/factories";
import { advanceTime, renderApp } from "../support/renderApp";

async function typeConfirmation(typedText, api = createInMemoryApi()) {
  const app = await renderApp({ url: "/delete-account", isSignedIn: true, api });
  fireEvent.changeText(await screen.findByLabelText("Type DELETE to confirm"), typedText);
  return app;
}

function getDeleteButton() {
  return screen.getByRole("button", { name: "Delete my account" });
}

describe("DeleteAccountScreen", () => {
  it("stays locked until the word is complete", async () => {
    await typeConfirmation("DELET");

    expect(getDeleteButton()).toBeDisabled();
  });

  it("deletes the account and ends the session", async () => {
    const { api } = await typeConfirmation("DELETE");

    fireEvent.press(getDeleteButton());

    expect(await screen.findByText("Your account is deleted")).toBeOnTheScreen();
    expect(api.requests).toContainEqual(expect.objectContaining({ method: "DELETE", path: "/me" }));
    expect(getSessionToken()).toBeNull();
  });

  it("drops the device's reminders", async () => {
    const api = createInMemoryApi({ games: [createGame({ role: "joined" })] });
    const { services } = await typeConfirmation("DELETE", api);
    await advanceTime(1_000);
    const countBeforeDeletion = services.notifications.scheduledReminders.size;

    fireEvent.press(getDeleteButton());
    await advanceTime(1_000);

    expect([countBeforeDeletion, services.notifications.scheduledReminders.size]).toEqual([1, 0]);
  });

  it("keeps the session when the server fails", async () => {
    const { api } = await typeConfirmation("DELETE");
    api.refuse("delete", "/me", { status: 500, code: "internal_error" });

    fireEvent.press(getDeleteButton());

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(getSessionToken()).not.toBeNull();
  });

  it("is disabled while offline, and says why", async () => {
    const { api } = await typeConfirmation("DELETE");

    act(() => api.setReachable(false));

    expect(getDeleteButton()).toBeDisabled();
    expect(screen.getByText("You are offline. Reconnect to do this.")).toBeOnTheScreen();
  });

  it("asks a visitor to sign in", async () => {
    await renderApp({ url: "/delete-account" });

    expect(await screen.findByText("Sign in to delete your account")).toBeOnTheScreen();
  });
});
