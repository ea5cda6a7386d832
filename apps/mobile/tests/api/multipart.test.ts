import { File } from "expo-file-system";

import { createMultipartOptions } from "@/api/multipart";

async function listAppendedParts(body) {
  const append = jest.spyOn(FormData.prototype, "append").mockImplementation(() => {});
  await createMultipartOptions(body, "poster");
  return append.mock.calls;
}

it("sends empty, false and zero values, and leaves out absent ones", async () => {
  const body = { clubName: "", licenceRequired: false, entryFee: 0, currency: null, poster: undefined };

  expect(await listAppendedParts(body)).toEqual([
    ["clubName", ""],
    ["licenceRequired", "false"],
    ["entryFee", "0"]
  ]);
});

it("sends the file as an expo-file-system File, since expo/fetch rejects a URI part", async () => {
  expect(await listAppendedParts({ poster: "file:///cache/poster.jpg" })).toEqual([
    ["poster", expect.any(File)]
  ]);
});
