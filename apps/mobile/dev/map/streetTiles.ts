import { MAP_COLORS, type MapColorScheme } from "./mapColors";

type Vector = [x: number, y: number];

const TILE_SIZE_PX = 512;
/** The side of a district, about 1 km at mid-latitudes, as a fraction of the world's width. */
const DISTRICT_SIZE = 2 ** -14.7;
const GRID_ANGLE = -0.24;

/** Returns a deterministic value in [0, 1), so that adjacent tiles and zoom levels agree. */
function hashCell(column: number, row: number, salt: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

function interpolate([fromX, fromY]: Vector, [toX, toY]: Vector, ratio: number): Vector {
  return [fromX + (toX - fromX) * ratio, fromY + (toY - fromY) * ratio];
}

function rotate([x, y]: Vector, angle: number): Vector {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

function addLine(path: Path2D, points: Vector[]): void {
  points.forEach(([x, y], index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
}

/** Traces a grid of irregular districts: avenues around each, streets across it, and sometimes a park. */
function traceDistricts(
  tile: Vector,
  districtsPerTile: number
): Record<"avenues" | "streets" | "parks", Path2D> {
  const paths = { avenues: new Path2D(), streets: new Path2D(), parks: new Path2D() };
  const center = rotate(
    [(tile[0] + 0.5) * districtsPerTile, (tile[1] + 0.5) * districtsPerTile],
    -GRID_ANGLE
  );
  const reach = Math.ceil(districtsPerTile * 0.65) + 1;

  function locateCorner(column: number, row: number): Vector {
    const [x, y] = rotate(
      [column + 0.3 * hashCell(column, row, 1), row + 0.3 * hashCell(column, row, 2)],
      GRID_ANGLE
    );
    return [(x / districtsPerTile - tile[0]) * TILE_SIZE_PX, (y / districtsPerTile - tile[1]) * TILE_SIZE_PX];
  }

  function traceDistrict(column: number, row: number): void {
    const [topLeft, topRight] = [locateCorner(column, row), locateCorner(column + 1, row)];
    const [bottomLeft, bottomRight] = [locateCorner(column, row + 1), locateCorner(column + 1, row + 1)];
    const blockCount = 3 + Math.floor(hashCell(column, row, 3) * 3);
    const locate = (x: number, y: number): Vector =>
      interpolate(
        interpolate(topLeft, topRight, x / blockCount),
        interpolate(bottomLeft, bottomRight, x / blockCount),
        y / blockCount
      );

    addLine(paths.avenues, [bottomLeft, topLeft, topRight]);
    for (let index = 1; index < blockCount; index += 1) {
      addLine(paths.streets, [locate(index, 0), locate(index, blockCount)]);
      addLine(paths.streets, [locate(0, index), locate(blockCount, index)]);
    }
    if (hashCell(column, row, 4) < 0.4) {
      const size = 1 + Math.floor(hashCell(column, row, 5) * (blockCount - 1));
      addLine(paths.parks, [locate(1, 0), locate(1 + size, 0), locate(1 + size, 2), locate(1, 2)]);
    }
  }

  for (let column = Math.floor(center[0]) - reach; column <= center[0] + reach; column += 1) {
    for (let row = Math.floor(center[1]) - reach; row <= center[1] + reach; row += 1)
      traceDistrict(column, row);
  }
  return paths;
}

/** Draws the invented streets of the tile at `streets://<colorScheme>/<zoom>/<x>/<y>`. */
export async function drawStreetTile({ url }: { url: string }): Promise<{ data: ImageBitmap }> {
  const [colorScheme, zoom, x, y] = url.replace("streets://", "").split("/");
  const colors = MAP_COLORS[colorScheme as MapColorScheme];
  const districtsPerTile = 2 ** -Number(zoom) / DISTRICT_SIZE;
  const { avenues, streets, parks } = traceDistricts([Number(x), Number(y)], districtsPerTile);
  const streetWidth = 5.5 / districtsPerTile ** 0.6;

  const canvas = new OffscreenCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  context.fillStyle = colors.land;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  context.strokeStyle = colors.street;
  context.lineCap = "round";
  context.lineWidth = streetWidth;
  context.stroke(streets);
  context.fillStyle = colors.park;
  context.fill(parks);
  context.lineWidth = streetWidth * 2.8;
  context.stroke(avenues);
  return { data: await createImageBitmap(canvas) };
}
