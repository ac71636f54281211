import type { Box, Point } from '@hjs/domain/rules/distance';

export const emptyBox = (): Box => ({ south: 90, north: -90, west: 180, east: -180 });

export function stretch(box: Box, { lat, lng }: Point) {
  box.south = Math.min(box.south, lat);
  box.north = Math.max(box.north, lat);
  box.west = Math.min(box.west, lng);
  box.east = Math.max(box.east, lng);
}

export const overlaps = (one: Box, other: Box) =>
  one.south <= other.north &&
  one.north >= other.south &&
  one.west <= other.east &&
  one.east >= other.west;

export const holds = ({ south, north, west, east }: Box, lat: number, lng: number) =>
  lat >= south && lat <= north && lng >= west && lng <= east;
