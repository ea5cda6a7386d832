import { defineRoute, type Route } from "../defineRoute";

export const SESSION_TOKEN = "session-token";

/** Only the dev server has this route, so the generated schema does not describe it. */
const identityTokenRoute: Route = {
  method: "post",
  pathPattern: /^\/dev\/identity-token$/,
  handleRequest: () => ({ identityToken: "identity-token" })
};

export const accountRoutes: Route[] = [
  identityTokenRoute,
  defineRoute("post", "/auth/nonce", () => ({ nonce: "nonce" })),
  defineRoute("post", "/auth/session", ({ state }) => ({ token: SESSION_TOKEN, user: state.profile })),
  defineRoute("delete", "/auth/session", () => undefined),
  defineRoute("get", "/me", ({ state }) => state.profile),
  defineRoute("patch", "/me", ({ state, body }) => {
    state.profile = { ...state.profile, ...body, needsDisplayName: false };
    return state.profile;
  }),
  defineRoute("delete", "/me", () => undefined)
];
