import { maybeCompleteAuthSession } from "expo-web-browser";

import { redirectSystemPath } from "../../app/+native-intent";
import { renderApp } from "../support/renderApp";

jest.mock("expo-web-browser", () => ({ maybeCompleteAuthSession: jest.fn() }));

it.each([
  ["cochonnet://apple-sign-in#identityToken=abc", null],
  ["https://cochonnet.example/game/1", "https://cochonnet.example/game/1"]
])("routes the system link %s to %s", (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});

it.each([
  ["success", "/apple-sign-in"],
  ["failed", "/"]
])(
  "AppleRedirectScreen, when completing the session gives %s, ends on %s",
  async (type, expectedPathname) => {
    jest.mocked(maybeCompleteAuthSession).mockReturnValue({ type });

    const { getPathname } = await renderApp({ url: "/apple-sign-in" });

    expect(getPathname()).toBe(expectedPathname);
  }
);
