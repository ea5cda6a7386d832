import { render, screen, userEvent } from "@testing-library/react-native";

import { signInWithGoogle } from "@/services/signIn/googleSignIn";
import { ProviderSignInButtons } from "@/services/signIn/ProviderSignInButtons";

jest.mock("@/services/signIn/googleSignIn", () => ({ signInWithGoogle: jest.fn() }));

const CREDENTIAL = { provider: "google", identityToken: "id-token" };
const onCredential = jest.fn();
const onError = jest.fn();

async function pressGoogleButton() {
  render(
    <ProviderSignInButtons
      apiUrl=""
      webUrl=""
      nonce="nonce-1"
      onCredential={onCredential}
      onError={onError}
    />
  );
  await userEvent.press(screen.getByRole("button", { name: "Continue with Google" }));
}

describe("ProviderSignInButtons", () => {
  it("reports the credential", async () => {
    jest.mocked(signInWithGoogle).mockResolvedValue(CREDENTIAL);

    await pressGoogleButton();

    expect(onCredential).toHaveBeenCalledWith(CREDENTIAL);
  });

  it("reports nothing when the user dismisses the provider", async () => {
    jest.mocked(signInWithGoogle).mockResolvedValue(null);

    await pressGoogleButton();

    expect([...onCredential.mock.calls, ...onError.mock.calls]).toEqual([]);
  });

  it("reports the provider's error", async () => {
    const error = new Error("PLAY_SERVICES_NOT_AVAILABLE");
    jest.mocked(signInWithGoogle).mockRejectedValue(error);

    await pressGoogleButton();

    expect(onError).toHaveBeenCalledWith(error);
  });
});
