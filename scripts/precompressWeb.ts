/** Writes FILE.br and FILE.gz beside each compressible file of a web export. The server prefers them. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { extname, join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

const COMPRESSIBLE_EXTENSIONS = new Set([".css", ".ico", ".js", ".json", ".mjs", ".svg", ".ttf", ".wav"]);

const exportDirectory = process.argv[2];
if (!exportDirectory) {
  throw new Error("Usage: tsx scripts/precompressWeb.ts EXPORT_DIRECTORY");
}

for (const relativePath of readdirSync(exportDirectory, { recursive: true, encoding: "utf8" })) {
  if (COMPRESSIBLE_EXTENSIONS.has(extname(relativePath))) {
    const path = join(exportDirectory, relativePath);
    const content = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(content));
    writeFileSync(`${path}.gz`, gzipSync(content, { level: constants.Z_BEST_COMPRESSION }));
  }
}
