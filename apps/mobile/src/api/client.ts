import i18next from "i18next";
import createClient, { type Client, type Middleware } from "openapi-fetch";

import type { Services } from "@/services/types";

import { ApiError } from "./errors";
import type { components, paths } from "./schema";

export type Schemas = components["schemas"];

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export interface Api {
  /** Sends the session token when there is one. */
  client: Client<paths>;
  /** Never sends the token: for reads that reveal an area or a search text. */
  anonymousClient: Client<paths>;
  /** `client` with time to send a poster or a spreadsheet over a weak signal. */
  uploadClient: Client<paths>;
}

interface ApiOptions extends Pick<Services, "apiUrl" | "fetch"> {
  getToken: () => string | null;
  /** The server refused the current token. */
  onUnauthorized: () => void;
}

const languageMiddleware: Middleware = {
  onRequest: ({ request }) => request.headers.set("Accept-Language", i18next.language)
};

function createSessionMiddleware({ getToken, onUnauthorized }: ApiOptions): Middleware {
  return {
    onRequest({ request }) {
      const token = getToken();
      if (token) request.headers.set("Authorization", `Bearer ${token}`);
    },
    onResponse({ request, response }) {
      // The first 401 ends the session, so the others that were in flight no longer match.
      const hasCurrentToken = request.headers.get("Authorization") === `Bearer ${getToken()}`;
      if (response.status === 401 && hasCurrentToken) onUnauthorized();
    }
  };
}

export function createApi(options: ApiOptions): Api {
  function createTimedClient(timeoutMs: number, ...middleware: Middleware[]): Client<paths> {
    const client = createClient<paths>({
      baseUrl: options.apiUrl,
      fetch: (request) =>
        options.fetch(request, { signal: AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]) })
    });
    client.use(languageMiddleware, ...middleware);
    return client;
  }
  const sessionMiddleware = createSessionMiddleware(options);
  return {
    client: createTimedClient(REQUEST_TIMEOUT_MS, sessionMiddleware),
    anonymousClient: createTimedClient(REQUEST_TIMEOUT_MS),
    uploadClient: createTimedClient(UPLOAD_TIMEOUT_MS, sessionMiddleware)
  };
}

interface CallResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Resolves to the body of a successful call, and throws `ApiError` for every other outcome. */
export async function getResponseData<Data>(call: Promise<CallResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new ApiError({
      status: 0,
      code: "server_unreachable",
      message: `Request failed: ${String(cause)}`
    });
  });
  if (response.ok) return data as Data;
  // A proxy's error page is text, not the API's error envelope.
  const envelope = typeof error === "object" ? error : null;
  throw new ApiError({
    code: "unknown",
    message: `HTTP ${response.status}`,
    ...envelope,
    status: response.status
  });
}
