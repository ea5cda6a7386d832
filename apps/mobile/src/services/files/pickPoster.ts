import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { openLocalFile } from "./openLocalFile";

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export interface PickedPoster {
  uri: string;
  byteCount: number;
}

/** Re-encodes every image, which also converts HEIC, applies the orientation and drops the metadata. */
async function encodePoster(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of zero or ignore the EXIF orientation; the decoded image does not.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
    const size = image.width >= image.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
    image = await context.resize(size).renderAsync();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}

/** Resolves to null when the user closes the photo library. Rejects when the image cannot be decoded. */
export async function pickPoster(): Promise<PickedPoster | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  const asset = assets?.[0];
  if (!asset) return null;
  const uri = await encodePoster(asset.uri);
  const file = await openLocalFile(uri);
  return { uri, byteCount: file.size };
}
