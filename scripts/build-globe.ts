// Simplifies world-atlas's 1:110m map into the geometry that the globe draws. Run with `npm run build:globe`.
import { geoArea, geoCentroid, geoDistance } from "d3-geo";
import type { Position } from "geojson";
import fs from "node:fs";
import { feature } from "topojson-client";
import { presimplify, simplify, sphericalTriangleArea } from "topojson-simplify";
import type { GeometryCollection, Topology } from "topojson-specification";

import { type Tutor, TUTORS } from "@/shared/characters";

type Atlas = Topology<{
  land: GeometryCollection<{ name?: string }>;
  countries: GeometryCollection<{ name?: string }>;
}>;
type Polygon = Position[][];

/** Areas are in steradians. A point is dropped if the triangle with its neighbours is under `minTriangleAreaSr`. */
type DetailLevel = { minTriangleAreaSr: number; minPolygonAreaSr: number };

const ATLAS_PATH = "node_modules/world-atlas/countries-110m.json";
const OUTPUT_PATH = "assets/globe/geometry.json";
const CREDIT = "Made with Natural Earth (public domain), through world-atlas (ISC licence, Michael Bostock).";
const COARSE: DetailLevel = { minTriangleAreaSr: 1.2e-3, minPolygonAreaSr: 2e-3 };
const DETAILED: DetailLevel = { minTriangleAreaSr: 1.5e-5, minPolygonAreaSr: 1e-4 };
const HEMISPHERE_AREA_SR = 2 * Math.PI;
const MAX_TERRITORY_DISTANCE_RADIANS = 0.9;

function roundPolygon(polygon: Polygon): Polygon {
  return polygon.map((ring) => ring.map((position) => position.map((degrees) => Math.round(degrees * 10) / 10)));
}

/** Returns the polygons of the country named `countryName`, or of all land without it. */
function extractPolygons(atlas: Atlas, detailLevel: DetailLevel, countryName?: string): Polygon[] {
  const topology = simplify(presimplify(atlas, sphericalTriangleArea), detailLevel.minTriangleAreaSr);
  const { features } = feature(topology, countryName ? topology.objects.countries : topology.objects.land);
  const geometry = features.find(({ properties }) => properties.name === countryName)?.geometry;
  if (geometry?.type !== "Polygon" && geometry?.type !== "MultiPolygon") {
    throw new Error(`The atlas has no polygons for countryName=${countryName}`);
  }
  const polygons = geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
  return polygons
    .map((polygon) => roundPolygon(polygon).filter((ring) => ring.length > 3))
    .filter((coordinates) => {
      // Simplification can reverse a small ring, which d3-geo reads as the rest of the sphere.
      const areaSr = geoArea({ type: "Polygon", coordinates });
      return areaSr >= detailLevel.minPolygonAreaSr && areaSr < HEMISPHERE_AREA_SR;
    });
}

/** Omits overseas territory, which would look like a second highlighted country. */
function extractCountry(atlas: Atlas, tutor: Tutor): Polygon[] {
  return extractPolygons(atlas, DETAILED, tutor.country).filter((coordinates) => {
    const centroid = geoCentroid({ type: "Polygon", coordinates });
    return geoDistance(centroid, tutor.coordinates) < MAX_TERRITORY_DISTANCE_RADIANS;
  });
}

const atlas: Atlas = JSON.parse(fs.readFileSync(ATLAS_PATH, "utf8"));
const geometry = {
  credit: CREDIT,
  coarseLand: extractPolygons(atlas, COARSE),
  detailedLand: extractPolygons(atlas, DETAILED),
  countries: Object.fromEntries(Object.values(TUTORS).map((tutor) => [tutor.country, extractCountry(atlas, tutor)])),
};
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(geometry)}\n`);
console.log(
  `Wrote ${OUTPUT_PATH}: coarsePointCount=${geometry.coarseLand.flat(2).length} detailedPointCount=${geometry.detailedLand.flat(2).length}`,
);
