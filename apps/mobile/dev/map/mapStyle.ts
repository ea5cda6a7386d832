import type { LayerSpecification, SourceSpecification, StyleSpecification } from "maplibre-gl";

import { CIRCLE_FILL_OPACITY, CIRCLE_STROKE_WIDTH } from "@/services/map/overlays";
import type { MapCircle } from "@/services/map/types";
import { calculateCircleBounds } from "@/utilities/map/bounds";

import { MAP_COLORS, type MapColorScheme } from "./mapColors";

export const MAP_DATA_PATH = "/generated/map";

const CIRCLE_SEGMENT_COUNT = 96;

interface MapStyleOptions {
  colorScheme: MapColorScheme;
  circle?: MapCircle | null;
  /** A static map stays at street zoom, so it loads none of the world's data. */
  isStatic: boolean;
}

function createSource(name: string): SourceSpecification {
  return { type: "geojson", data: `${location.origin}${MAP_DATA_PATH}/${name}.json`, maxzoom: 12 };
}

function traceCircle({ center, radiusKm }: MapCircle): number[][] {
  const { north, east } = calculateCircleBounds(center, radiusKm);
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return [
      center.lng + ((east - center.lng + 360) % 360) * Math.cos(angle),
      center.lat + (north - center.lat) * Math.sin(angle)
    ];
  });
}

function createLayers({ colorScheme, circle }: MapStyleOptions): LayerSpecification[] {
  const colors = MAP_COLORS[colorScheme];
  const circleColor = circle?.color ?? colors.label;
  return [
    { id: "land", type: "fill", source: "land", maxzoom: 11, paint: { "fill-color": colors.land } },
    { id: "borders", type: "line", source: "borders", maxzoom: 11, paint: { "line-color": colors.border } },
    {
      id: "streets",
      type: "raster",
      source: "streets",
      minzoom: 9.5,
      paint: {
        "raster-fade-duration": 0,
        "raster-opacity": ["interpolate", ["linear"], ["zoom"], 9.5, 0, 11, 1]
      }
    },
    { id: "lakes", type: "fill", source: "lakes", paint: { "fill-color": colors.water } },
    {
      id: "rivers",
      type: "line",
      source: "rivers",
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": colors.water,
        "line-width": ["interpolate", ["exponential", 1.7], ["zoom"], 3, 0.6, 8, 3, 12, 22, 16, 130]
      }
    },
    {
      id: "towns",
      type: "symbol",
      source: "towns",
      filter: [">", ["get", "population"], ["step", ["zoom"], 3e6, 3, 7e5, 4, 2e5, 6, 4e4, 8, 1e4, 10, 0]],
      layout: {
        "text-field": ["get", "name"],
        "text-font": ["ManropeBold", "sans-serif"],
        "text-size": ["step", ["get", "population"], 11, 1e5, 13, 4e5, 15],
        "text-padding": 14,
        "symbol-sort-key": ["-", ["get", "population"]]
      },
      paint: { "text-color": colors.label, "text-halo-color": colors.land, "text-halo-width": 1.5 }
    },
    {
      id: "circle-fill",
      type: "fill",
      source: "circle",
      paint: { "fill-color": circleColor, "fill-opacity": CIRCLE_FILL_OPACITY }
    },
    {
      id: "circle-outline",
      type: "line",
      source: "circle",
      paint: { "line-color": circleColor, "line-width": CIRCLE_STROKE_WIDTH }
    }
  ];
}

export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { colorScheme, circle, isStatic } = options;
  const worldDataNames = isStatic ? [] : ["land", "borders", "lakes", "rivers", "towns"];
  const sources: Record<string, SourceSpecification> = {
    ...Object.fromEntries(worldDataNames.map((name) => [name, createSource(name)])),
    streets: { type: "raster", tiles: [`streets://${colorScheme}/{z}/{x}/{y}`], tileSize: 256 },
    circle: {
      type: "geojson",
      data: { type: "MultiPolygon", coordinates: circle ? [[traceCircle(circle)]] : [] }
    }
  };
  const { land, water } = MAP_COLORS[colorScheme];
  return {
    version: 8,
    sources,
    layers: [
      { id: "sea", type: "background", paint: { "background-color": ["step", ["zoom"], water, 11, land] } },
      ...createLayers(options).filter((layer) => "source" in layer && layer.source in sources)
    ]
  };
}
