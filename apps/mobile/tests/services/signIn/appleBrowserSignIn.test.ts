import { openAuthSessionAsync } from "expo-web-browser";

import { signInWithAppleInBrowser } from "@/services/signIn/appleBrowserSignIn";

import { redirectSystemPath } from "../../../app/+native-intent";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const OPTIONS = { apiUrl: "https://api.example", webUrl: "https://web.example", nonce: "nonce-1" };

function createRedirect(fragment) {
  return { type: "success", url: `cochonnet://apple-sign-in#${fragment}` };
}

describe("signInWithAppleInBrowser", () => {
  it("starts on our server and waits for the app's address", async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: "dismiss" });

    await signInWithAppleInBrowser(OPTIONS);

    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      "https://api.example/auth/apple/start?target=android&nonce=nonce-1",
      "cochonnet://apple-sign-in"
    );
  });

  it("reads the credential from the fragment", async () => {
    const fragment = "identityToken=a.b.c&authorizationCode=code&displayName=Marie+Zo%C3%A9&nonce=nonce-1";
    jest.mocked(openAuthSessionAsync).mockResolvedValue(createRedirect(fragment));

    expect(await signInWithAppleInBrowser(OPTIONS)).toEqual({
      provider: "apple",
      identityToken: "a.b.c",
      authorizationCode: "code",
      displayName: "Marie Zoé"
    });
  });

  it.each([{ type: "dismiss" }, { type: "cancel" }, createRedirect("error=cancelled&nonce=nonce-1")])(
    "returns null for %j",
    async (result) => {
      jest.mocked(openAuthSessionAsync).mockResolvedValue(result);

      expect(await signInWithAppleInBrowser(OPTIONS)).toBeNull();
    }
  );

  it.each([
    ["error=failed&nonce=nonce-1", "error=failed"],
    ["identityToken=a.b.c&nonce=nonce-2", "another attempt"]
  ])("rejects %s", async (fragment, expectedMessage) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue(createRedirect(fragment));

    await expect(signInWithAppleInBrowser(OPTIONS)).rejects.toThrow(expectedMessage);
  });
});

it.each([
  ["cochonnet://apple-sign-in#identityToken=a.b.c", null],
  ["https://web.example/game/abc", "https://web.example/game/abc"]
])("redirectSystemPath turns %s into %s", (path, expected) => {
  expect(redirectSystemPath({ path })).toBe(expected);
});
