import { fireEvent, screen } from "expo-router/testing-library";
import { Button } from "react-native";

import { createInMemoryApi } from "../../dev/inMemoryApi/createInMemoryApi";
import { createProfile } from "../../dev/inMemoryApi/factories";
import { pressButton } from "../support/controls";
import { renderApp } from "../support/renderApp";

async function openSignIn(options = {}) {
  const app = await renderApp({ url: "/account", ...options });
  await pressButton("Sign in");
  return app;
}

function FailingButtons({ onError }) {
  return <Button title="Continue with Google" onPress={() => onError(new Error("DEVELOPER_ERROR"))} />;
}

describe("SignInScreen", () => {
  it("signs in with one tap and returns to the previous screen", async () => {
    await openSignIn();

    await pressButton("Continue as Fanny");

    expect(await screen.findByText("Signed in with Google")).toBeOnTheScreen();
    expect(screen).toHavePathname("/account");
  });

  it("asks for a display name when the provider gave none", async () => {
    const api = createInMemoryApi({ profile: createProfile({ needsDisplayName: true }) });
    await openSignIn({ api });
    await pressButton("Continue as a new player");

    fireEvent.changeText(await screen.findByLabelText("Display name"), " Marius ");
    await pressButton("Continue");

    expect(await screen.findByText("Marius")).toBeOnTheScreen();
    expect(screen).toHavePathname("/account");
  });

  it("stays open with a new nonce when the server refuses the token", async () => {
    const { api } = await openSignIn();
    api.refuse("post", "/auth/session", { status: 401, code: "invalid_identity_token" });

    await pressButton("Continue as Fanny");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(api.requests.filter(({ path }) => path === "/auth/nonce")).toHaveLength(2);
  });

  it("explains a provider's failure without its technical message", async () => {
    await openSignIn({ services: { SignInButtons: FailingButtons } });

    await pressButton(/Continue with Google/i);

    expect(screen.getByRole("alert")).toHaveTextContent(/Sign-in did not go through/);
  });

  it("offers Retry when no nonce can be fetched", async () => {
    const api = createInMemoryApi();
    api.refuse("post", "/auth/nonce", { status: 429, code: "rate_limited" });

    await openSignIn({ api });

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("says why it is unavailable while offline", async () => {
    const api = createInMemoryApi();
    api.setReachable(false);

    await openSignIn({ api });

    expect(await screen.findByText("You are offline. Reconnect to sign in.")).toBeOnTheScreen();
  });

  it("closes without signing in", async () => {
    await openSignIn();

    await pressButton("Close");

    expect(screen.getByText("You are not signed in")).toBeOnTheScreen();
  });
});
