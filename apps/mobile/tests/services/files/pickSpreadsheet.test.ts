import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { pickSpreadsheet } from "@/services/files/pickSpreadsheet";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("returns the original name with a file that expo/fetch can upload", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: "Saison 2027.csv", uri: "file:///cache/1a2b.csv", lastModified: 0 }]
  });

  expect(await pickSpreadsheet()).toEqual({ name: "Saison 2027.csv", content: expect.any(File) });
});

it("returns null when the file picker is closed", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickSpreadsheet()).toBeNull();
});
