import type { Client, ClientPathsWithMethod, MethodResponse } from "openapi-fetch";

import type { paths } from "@/api/schema";

import type { ApiState } from "./state";

export type Method = "get" | "post" | "put" | "patch" | "delete";
export type PathOf<M extends Method> = ClientPathsWithMethod<Client<paths>, M>;

type JsonBody<M extends Method, P extends PathOf<M>> = paths[P][M] extends {
  requestBody?: { content: { "application/json": infer Body } };
}
  ? NonNullable<Body>
  : never;

/** A route that answers 204 has no body to return. */
type ResponseBody<M extends Method, P extends PathOf<M>> = [MethodResponse<Client<paths>, M, P>] extends [
  never
]
  ? void
  : MethodResponse<Client<paths>, M, P>;

export interface RouteRequest<Body = unknown> {
  state: ApiState;
  /** The values of the path's placeholders, in order. */
  pathValues: string[];
  query: URLSearchParams;
  body: Body;
  /** For a multipart body. */
  request: Request;
  isSignedIn: boolean;
}

export interface Route {
  method: Method;
  pathPattern: RegExp;
  handleRequest: (request: RouteRequest<never>) => unknown;
}

/** The path, the request body and the response are all checked against the generated schema. */
export function defineRoute<M extends Method, P extends PathOf<M>>(
  method: M,
  path: P,
  handleRequest: (request: RouteRequest<JsonBody<M, P>>) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>
): Route {
  return { method, pathPattern: new RegExp(`^${path.replace(/\{\w+\}/g, "([^/]+)")}$`), handleRequest };
}
