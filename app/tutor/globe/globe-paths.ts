import { geoDistance, geoGraticule, geoOrthographic, type GeoPath, geoPath } from "d3-geo";

import geometry from "@/assets/globe/geometry.json";
import { type Tutor, TUTORS } from "@/shared/characters";

export type Coordinates = Tutor["coordinates"];
type DetailedPaths = { land: string; graticule: string; country: string; otherCities: string };

/** Paths are in a square view box of this size, whose origin is the centre of the globe. */
export const VIEW_BOX_SIZE = 330;
export const GLOBE_RADIUS = 144;

/** At rest the city is this far north of the centre of the view. */
const CITY_OFFSET_DEGREES = 10;
export const CITY_OFFSET_Y = -GLOBE_RADIUS * Math.sin((CITY_OFFSET_DEGREES * Math.PI) / 180);

const GRATICULE_STEP_DEGREES = 20;
const CITY_DOT_RADIUS = 3;
/** The dot of a nearer city would be under the pin. */
const MIN_CITY_DISTANCE_RADIANS = 0.2;
const POLYGONS_BY_COUNTRY: Record<string, number[][][][]> = geometry.countries;

/** Returns the centre of the view when the globe rests on the tutor's city. */
export function getRestingCenter({ coordinates: [longitude, latitude] }: Tutor): Coordinates {
  return [longitude, latitude - CITY_OFFSET_DEGREES];
}

/** `precision` is the error, in view box units, above which a segment is curved. 0 keeps every segment straight. */
function createPathGenerator([longitude, latitude]: Coordinates, { precision }: { precision: number }): GeoPath {
  const projection = geoOrthographic()
    .scale(GLOBE_RADIUS)
    .translate([0, 0])
    .rotate([-longitude, -latitude])
    .precision(precision);
  return geoPath(projection).digits(1).pointRadius(CITY_DOT_RADIUS);
}

/** Cheap enough to run on every frame of the spin. */
export function projectCoarseLand(center: Coordinates): string {
  const generatePath = createPathGenerator(center, { precision: 0 });
  return generatePath({ type: "MultiPolygon", coordinates: geometry.coarseLand }) ?? "";
}

/** Takes longer than a frame, so it runs once, when the globe rests. */
export function projectDetailedMap(tutor: Tutor): DetailedPaths {
  const generatePath = createPathGenerator(getRestingCenter(tutor), { precision: 0.3 });
  const otherCities = Object.values(TUTORS)
    .map(({ coordinates }) => coordinates)
    .filter((coordinates) => geoDistance(coordinates, tutor.coordinates) > MIN_CITY_DISTANCE_RADIANS);
  return {
    land: generatePath({ type: "MultiPolygon", coordinates: geometry.detailedLand }) ?? "",
    graticule: generatePath(geoGraticule().step([GRATICULE_STEP_DEGREES, GRATICULE_STEP_DEGREES])()) ?? "",
    country: generatePath({ type: "MultiPolygon", coordinates: POLYGONS_BY_COUNTRY[tutor.country] ?? [] }) ?? "",
    otherCities: generatePath({ type: "MultiPoint", coordinates: otherCities }) ?? "",
  };
}
