export const EARTH_RADIUS_MILES = 3958.8;

const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  lat: number;
  lng: number;
}

export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The straight line over the globe, unrounded. */
export function milesBetween(from: Point, to: Point) {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = halfLat * halfLat + narrowing * halfLng * halfLng;
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Keeps a point that lies exactly on the circle inside the box, whatever the rounding. */
const MARGIN_DEGREES = 1e-6;

/**
 * A box that holds every point within `miles` of the center: a cheap test before the exact one.
 * Around a pole or across the 180th meridian it spans all longitudes.
 */
export function boxAround({ lat, lng }: Point, miles: number): Box {
  const angle = miles / EARTH_RADIUS_MILES;
  const height = angle / RADIANS_PER_DEGREE + MARGIN_DEGREES;
  const sine = Math.min(1, Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE));
  const width = Math.asin(sine) / RADIANS_PER_DEGREE + MARGIN_DEGREES;
  const wraps = Math.abs(lat) + height >= 90 || Math.abs(lng) + width >= 180;
  return {
    south: lat - height,
    north: lat + height,
    west: wraps ? -180 : lng - width,
    east: wraps ? 180 : lng + width,
  };
}
