/** Renders every icon and the splash image from the mark. The output is committed. */
import path from "node:path";

import sharp from "sharp";

import { COLOR_MARK, drawIcon, SILHOUETTE_MARK, type IconDesign } from "./drawIcon";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

// Android crops adaptive and splash icons to a circle of about 61% of their side.
const ANDROID_SAFE_SCALE = 0.52;

const ICONS: [outputPath: string, sizePixels: number, design: IconDesign][] = [
  ["assets/images/icon.png", 1024, { mark: COLOR_MARK, markScale: 0.76, backgroundRadius: 0 }],
  ["assets/images/adaptive-icon.png", 1024, { mark: COLOR_MARK, markScale: ANDROID_SAFE_SCALE }],
  ["assets/images/monochrome-icon.png", 1024, { mark: SILHOUETTE_MARK, markScale: ANDROID_SAFE_SCALE }],
  ["assets/images/notification-icon.png", 96, { mark: SILHOUETTE_MARK, markScale: 1 }],
  ["assets/images/splash.png", 1024, { mark: COLOR_MARK, markScale: 0.7 }],
  ["assets/images/favicon.png", 96, { mark: COLOR_MARK, markScale: 0.86, backgroundRadius: 22 }],
  ["public/apple-touch-icon.png", 180, { mark: COLOR_MARK, markScale: 0.76, backgroundRadius: 0 }]
];

for (const [outputPath, sizePixels, design] of ICONS) {
  void sharp(Buffer.from(drawIcon(design, sizePixels)))
    .png({ compressionLevel: 9 })
    .toFile(path.join(PROJECT_DIRECTORY, outputPath));
}
