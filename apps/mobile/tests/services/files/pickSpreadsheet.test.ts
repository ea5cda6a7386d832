import { getDocumentAsync } from "expo-document-picker";

import { pickSpreadsheet } from "@/services/files/pickSpreadsheet";

jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 420 })) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("returns the original name with the URI and the size of the cached copy", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "Saison 2027.csv", uri: "file:///cache/1a2b.csv", lastModified: 0 }]
  });

  expect(await pickSpreadsheet()).toEqual({
    name: "Saison 2027.csv",
    uri: "file:///cache/1a2b.csv",
    byteCount: 420
  });
});

it("returns null when the file picker is closed", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickSpreadsheet()).toBeNull();
});
