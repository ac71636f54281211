import type { Point } from '@hjs/domain/rules/distance';
import * as Location from 'expo-location';

const FRESH_MS = 10 * 60_000;

/** Roughly where the phone is, or null when the user does not allow it. Throws without a fix. */
export async function currentPosition(): Promise<Point | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return { lat: coords.latitude, lng: coords.longitude };
}
