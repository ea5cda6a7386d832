import { getResponseData, type Api, type Schemas } from "./client";
import { createMultipartOptions } from "./multipart";
import type { TournamentDetail } from "./tournaments";

function chooseClient(api: Api, posterUri: string | null | undefined): Api["client"] {
  return posterUri ? api.uploadClient : api.client;
}

/** `fields.poster` is the URI of a local file. */
export async function announceTournament(
  api: Api,
  fields: Schemas["TournamentCreateForm"],
  idempotencyKey: string
): Promise<TournamentDetail> {
  const params = { header: { "Idempotency-Key": idempotencyKey } };
  const options = await createMultipartOptions(fields, "poster");
  return getResponseData(chooseClient(api, fields.poster).POST("/tournaments", { params, ...options }));
}

/** `fields.poster` is the URI of a new poster, null to remove the poster, or undefined to keep it. */
export async function updateTournament(
  api: Api,
  tournamentId: string,
  fields: Omit<Schemas["TournamentUpdateForm"], "removePoster">
): Promise<TournamentDetail> {
  const params = { path: { tournament_id: tournamentId } };
  const options = await createMultipartOptions({ ...fields, removePoster: fields.poster === null }, "poster");
  return getResponseData(
    chooseClient(api, fields.poster).PATCH("/tournaments/{tournament_id}", { params, ...options })
  );
}
