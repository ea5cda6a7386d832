import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";

import { signInWithAppleNatively } from "@/services/signIn/appleNativeSignIn";

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn()
}));

const APPLE_CREDENTIAL = { identityToken: "id-token", authorizationCode: "code" };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

describe("signInWithAppleNatively", () => {
  it("asks for the name and no email address, with the nonce unhashed", async () => {
    jest.mocked(signInAsync).mockResolvedValue(APPLE_CREDENTIAL);

    await signInWithAppleNatively("nonce-1");

    expect(signInAsync).toHaveBeenCalledWith({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME],
      nonce: "nonce-1"
    });
  });

  it.each([
    [{ givenName: "Camille" }, "Camille"],
    [{ givenName: null }, undefined],
    [null, undefined]
  ])("turns fullName=%j into displayName=%j", async (fullName, displayName) => {
    jest.mocked(signInAsync).mockResolvedValue({ ...APPLE_CREDENTIAL, fullName });

    expect(await signInWithAppleNatively("nonce-1")).toEqual({
      provider: "apple",
      ...APPLE_CREDENTIAL,
      displayName
    });
  });

  it("returns null when the user cancels", async () => {
    jest.mocked(signInAsync).mockRejectedValue(createCodedError("ERR_REQUEST_CANCELED"));

    expect(await signInWithAppleNatively("nonce-1")).toBeNull();
  });

  it("rejects on any other error", async () => {
    jest.mocked(signInAsync).mockRejectedValue(createCodedError("ERR_REQUEST_FAILED"));

    await expect(signInWithAppleNatively("nonce-1")).rejects.toThrow("ERR_REQUEST_FAILED");
  });
});
