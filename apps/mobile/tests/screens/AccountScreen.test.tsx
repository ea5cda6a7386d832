import { act, fireEvent, screen } from "expo-router/testing-library";

import { getSessionToken } from "@/stores/sessionStore";
import { useSettingsStore } from "@/stores/settingsStore";

import { createProfile } from "../../dev/inMemoryApi/factories";
import { pressButton } from "../support/controls";
import { renderApp } from "../support/renderApp";

async function submitName(typedName) {
  await pressButton(/Signed in with Google/);
  fireEvent.changeText(screen.getByLabelText("Display name"), typedName);
  await pressButton("Save");
}

describe("AccountScreen", () => {
  it.each([
    ["Dark", { theme: "dark" }],
    ["Terracotta", { palette: 4 }],
    ["3 hours", { reminderLeadMin: 180 }]
  ])("stores the choice of %s", async (name, expected) => {
    await renderApp({ url: "/account" });

    fireEvent.press(await screen.findByRole("radio", { name }));

    expect(screen.getByRole("radio", { name })).toBeChecked();
    expect(useSettingsStore.getState()).toMatchObject(expected);
  });

  it.each([
    ["Effects", 0, { sfxVolume: 0 }],
    ["Music", 60, { musicVolume: 0.6 }]
  ])("stores the %s slider at %d", async (label, percent, expected) => {
    await renderApp({ url: "/account" });

    fireEvent(await screen.findByLabelText(label), "valueChange", percent);

    expect(useSettingsStore.getState()).toMatchObject(expected);
  });

  it("hides the account's actions from a visitor", async () => {
    await renderApp({ url: "/account" });

    expect(await screen.findByText("You are not signed in")).toBeOnTheScreen();
    expect(screen.queryByText(/Delete account|Sign out|Blocked players/)).not.toBeOnTheScreen();
  });

  it("shows a new display name after saving it", async () => {
    const { api } = await renderApp({ url: "/account", isSignedIn: true });

    await submitName("Fanny  C.");

    expect(await screen.findByText("Fanny C.")).toBeOnTheScreen();
    expect(api.state.profile).toEqual(createProfile({ displayName: "Fanny C." }));
  });

  it("refuses a display name of one character", async () => {
    await renderApp({ url: "/account", isSignedIn: true });

    await submitName("F ");

    expect(screen.getByText("Use between 2 and 30 characters.")).toBeOnTheScreen();
  });

  it("keeps the typed name when saving fails", async () => {
    const { api } = await renderApp({ url: "/account", isSignedIn: true });
    api.refuse("patch", "/me", { status: 500, code: "internal_error" });

    await submitName("Fanny C.");

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Fanny C.");
  });

  it.each([true, false])("signs out when the server's reachability is %s", async (isReachable) => {
    const { api } = await renderApp({ url: "/account", isSignedIn: true });
    act(() => api.setReachable(isReachable));

    await pressButton("Sign out");
    const [, confirmButton] = screen.getAllByRole("button", { name: "Sign out" });
    fireEvent.press(confirmButton);

    expect(await screen.findByText("You are not signed in")).toBeOnTheScreen();
    expect(getSessionToken()).toBeNull();
  });

  it("does not open Sign-in when the token of a sign-out has expired", async () => {
    const { api, getPathname } = await renderApp({ url: "/account", isSignedIn: true });
    api.refuse("delete", "/auth/session", { status: 401, code: "unauthorized" });

    await pressButton("Sign out");
    fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
    await screen.findByText("You are not signed in");

    expect(getPathname()).toBe("/account");
    expect(api.requests.find(({ method }) => method === "DELETE").headers.has("Authorization")).toBe(true);
  });

  it.each([
    ["Ad choices", "/ad-choices"],
    ["Blocked players", "/blocked-players"],
    ["Privacy policy", "/privacy"],
    ["How it works", "/help"],
    ["Credits", "/credits"],
    ["Delete account", "/delete-account"]
  ])("opens %s", async (name, expectedPath) => {
    await renderApp({ url: "/account", isSignedIn: true });

    await pressButton(name);

    expect(screen).toHavePathname(expectedPath);
  });
});
