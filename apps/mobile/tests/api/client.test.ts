import { createApi, getResponseData } from "@/api/client";

function createTestApi(fetch) {
  const session = { token: "token" };
  const onUnauthorized = jest.fn(() => (session.token = null));
  const api = createApi({
    apiUrl: "https://cochonnet.example",
    fetch,
    getToken: () => session.token,
    onUnauthorized
  });
  return { ...api, onUnauthorized };
}

const createFetch = (status, body) => jest.fn(async () => new Response(body, { status }));

it.each([
  ["client", "Bearer token"],
  ["anonymousClient", null]
])("sends from %s the Authorization header %s", async (clientName, expectedHeader) => {
  const fetch = createFetch(200, "{}");

  await createTestApi(fetch)[clientName].GET("/me");

  expect(fetch.mock.lastCall[0].headers.get("Authorization")).toBe(expectedHeader);
});

it.each([
  ["the API's envelope", 409, '{"code":"game_full","message":"Full","fieldErrors":[]}', "game_full"],
  ["a proxy's page", 502, "<h1>Bad Gateway</h1>", "unknown"]
])("throws the status and code of %s", async (_description, status, body, code) => {
  const { client } = createTestApi(createFetch(status, body));

  await expect(getResponseData(client.GET("/me"))).rejects.toMatchObject({ status, code });
});

it("reports concurrent 401 answers once", async () => {
  const { client, onUnauthorized } = createTestApi(createFetch(401, "{}"));

  await Promise.all([client.GET("/me"), client.GET("/me/agenda"), client.GET("/me/blocks")]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it("fails a call as unreachable when its 10 s timeout fires", async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(AbortSignal.abort());
  const { client } = createTestApi(async (_request, { signal }) => signal.throwIfAborted());

  await expect(getResponseData(client.GET("/me"))).rejects.toMatchObject({ code: "server_unreachable" });
  expect(timeoutSpy).toHaveBeenCalledWith(10_000);
});
