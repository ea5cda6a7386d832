import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pickPoster } from "@/services/files/pickPoster";

jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 250_000 })) }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" }
}));

function mockPickedImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: "file:///cache/encoded.jpg" });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue({ width, height, saveAsync })
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///photos/affiche.heic", width: 0, height: 0 }]
  });
  return { resize: context.resize, saveAsync };
}

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }]
])("resizes only the long edge of a %d by %d image", async (width, height, expected) => {
  const { resize } = mockPickedImage(width, height);

  await pickPoster();

  expect(resize).toHaveBeenCalledWith(expected);
});

it("does not enlarge a small image", async () => {
  const { resize } = mockPickedImage(600, 800);

  await pickPoster();

  expect(resize).not.toHaveBeenCalled();
});

it("re-encodes a small image as JPEG at 80% quality", async () => {
  const { saveAsync } = mockPickedImage(600, 800);

  await pickPoster();

  expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

it("returns the URI and the size of the encoded image", async () => {
  mockPickedImage(600, 800);

  expect(await pickPoster()).toEqual({ uri: "file:///cache/encoded.jpg", byteCount: 250_000 });
});

it("returns null when the photo library is closed", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPoster()).toBeNull();
});
