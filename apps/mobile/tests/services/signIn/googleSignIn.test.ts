import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";

import { signInWithGoogle } from "@/services/signIn/googleSignIn";

jest.mock("react-native-nitro-google-signin", () => ({
  GoogleOneTapSignIn: { configure: jest.fn(), checkPlayServices: jest.fn(), presentExplicitSignIn: jest.fn() }
}));

const presentExplicitSignIn = jest.mocked(GoogleOneTapSignIn.presentExplicitSignIn);

beforeEach(() => {
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = "web-client";
  presentExplicitSignIn.mockResolvedValue({
    type: "success",
    data: { idToken: "id-token", user: { givenName: "Fanny", familyName: "Cabanis" } }
  });
});

describe("signInWithGoogle", () => {
  it("asks for a token that carries the nonce", async () => {
    await signInWithGoogle("nonce-1");

    expect(GoogleOneTapSignIn.configure).toHaveBeenCalledWith({
      webClientId: "web-client",
      nonce: "nonce-1"
    });
  });

  it("returns the token and the given name only", async () => {
    expect(await signInWithGoogle("nonce-1")).toEqual({
      provider: "google",
      identityToken: "id-token",
      displayName: "Fanny"
    });
  });

  it("returns null when the user cancels", async () => {
    presentExplicitSignIn.mockResolvedValue({ type: "cancelled", data: null });

    expect(await signInWithGoogle("nonce-1")).toBeNull();
  });

  it("rejects when the device has no Google account", async () => {
    presentExplicitSignIn.mockResolvedValue({ type: "noSavedCredentialFound", data: null });

    await expect(signInWithGoogle("nonce-1")).rejects.toThrow("type=noSavedCredentialFound");
  });

  it("names the setting when the client ID is missing", async () => {
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = "";

    await expect(signInWithGoogle("nonce-1")).rejects.toThrow("EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID");
  });
});
