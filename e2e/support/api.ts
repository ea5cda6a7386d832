import { randomUUID } from "node:crypto";

import createClient, { type Client } from "openapi-fetch";

import type { components, paths } from "../../apps/mobile/src/api/schema";
import { API_URL } from "./urls";

export type Schemas = components["schemas"];

export interface TestUser {
  token: string;
  profile: Schemas["Profile"];
  /** Calls the API as this user. */
  client: Client<paths>;
}

export async function readData<Data>(call: Promise<{ data?: Data; error?: unknown; response: Response }>) {
  const { data, error, response } = await call;
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  return data as Data;
}

/** Signs in a new user through the development identity provider and the real verification. */
export async function createUser(displayName = "Camille"): Promise<TestUser> {
  const client = createClient<paths>({ baseUrl: API_URL });
  const { nonce } = await readData(client.POST("/auth/nonce"));
  const tokenResponse = await fetch(`${API_URL}/dev/identity-token`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ provider: "google", subject: randomUUID(), nonce })
  });
  const { identityToken } = (await tokenResponse.json()) as { identityToken: string };
  const { token, user } = await readData(
    client.POST("/auth/session", { body: { provider: "google", identityToken, displayName } })
  );
  const headers = { Authorization: `Bearer ${token}` };
  return { token, profile: user, client: createClient<paths>({ baseUrl: API_URL, headers }) };
}
