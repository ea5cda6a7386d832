import { ApiError, type FieldError } from "@/api/errors";
import type { Services } from "@/services/types";

import { defineRoute, type Method, type PathOf, type Route } from "./defineRoute";
import { FakeSocket } from "./FakeSocket";
import { routes } from "./routes";
import { createState, type ApiState } from "./state";

interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

interface Refusal {
  status: number;
  code: string;
  fieldErrors?: FieldError[];
}

/** Holds data and routes, but none of the server's rules: a test asks for a refusal with `refuse`. */
export interface InMemoryApi extends Pick<Services, "fetch" | "createSocket" | "connectivity"> {
  state: ApiState;
  requests: RecordedRequest[];
  sockets: FakeSocket[];
  overrideRoute: (route: Route) => void;
  refuse: <M extends Method>(method: M, path: PathOf<M>, refusal: Refusal) => void;
  setReachable: (isReachable: boolean) => void;
}

export function createInMemoryApi(initialState: Partial<ApiState> = {}): InMemoryApi {
  const activeRoutes = [...routes];
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isReachable = true;

  async function answerRequest(request: Request): Promise<Response> {
    const { pathname: path, searchParams: query } = new URL(request.url);
    const { method, headers } = request;
    const body: unknown =
      headers.get("Content-Type") === "application/json" ? await request.json() : undefined;
    api.requests.push({ method, path, query, headers, body });

    const route = activeRoutes.find(
      (each) => each.method === method.toLowerCase() && each.pathPattern.test(path)
    );
    if (!route)
      throw new ApiError({ status: 404, code: "not_found", message: `No route for ${method} ${path}` });
    const pathValues = route.pathPattern.exec(path)?.slice(1) ?? [];
    const isSignedIn = headers.has("Authorization");
    const data = await route.handleRequest({
      state: api.state,
      pathValues,
      query,
      request,
      isSignedIn,
      body: body as never
    });
    return data === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(data));
  }

  function createErrorResponse(error: unknown): Response {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message, fieldErrors } = error;
    return new Response(JSON.stringify({ code, message, fieldErrors }), { status });
  }

  const api: InMemoryApi = {
    state: createState(initialState),
    requests: [],
    sockets: [],
    fetch: (request) =>
      isReachable
        ? answerRequest(request).catch(createErrorResponse)
        : Promise.reject(new TypeError("Network request failed")),
    createSocket: () => {
      const socket = new FakeSocket();
      api.sockets.push(socket);
      return socket as unknown as WebSocket;
    },
    connectivity: {
      subscribe: (listener) => {
        connectivityListeners.add(listener);
        listener(isReachable);
        return () => void connectivityListeners.delete(listener);
      },
      recheck: () => connectivityListeners.forEach((listener) => listener(isReachable))
    },
    overrideRoute: (route) => void activeRoutes.unshift(route),
    refuse: (method, path, refusal) =>
      api.overrideRoute(
        defineRoute(method, path, () => Promise.reject(new ApiError({ ...refusal, message: refusal.code })))
      ),
    setReachable: (value) => {
      isReachable = value;
      api.connectivity.recheck();
    }
  };
  return api;
}
