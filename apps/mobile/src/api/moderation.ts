import { queryOptions } from "@tanstack/react-query";

import { getResponseData, type Api, type Schemas } from "./client";
import { offlineQueryOptions } from "./offlineCache";
import { accountKeys } from "./queryKeys";

export type BlockList = Schemas["BlockList"];
export type PublicUser = Schemas["PublicUser"];
export type Report = Schemas["ReportCreate"];
export type ReportTarget = Pick<Report, "targetType" | "targetId">;

export function createBlockListQuery({ client }: Api) {
  return queryOptions({
    ...offlineQueryOptions,
    queryKey: accountKeys.blocks,
    queryFn: ({ signal }) => getResponseData(client.GET("/me/blocks", { signal }))
  });
}

export function blockUser({ client }: Api, userId: string): Promise<BlockList> {
  return getResponseData(client.PUT("/me/blocks/{user_id}", { params: { path: { user_id: userId } } }));
}

export function unblockUser({ client }: Api, userId: string): Promise<BlockList> {
  return getResponseData(client.DELETE("/me/blocks/{user_id}", { params: { path: { user_id: userId } } }));
}

export async function sendReport({ client }: Api, report: Report): Promise<void> {
  await getResponseData(client.POST("/reports", { body: report }));
}
