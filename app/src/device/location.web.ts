import type { Point } from '@hjs/domain/rules/distance';

const OPTIONS = { maximumAge: 10 * 60_000, timeout: 15_000 };

export const currentPosition = () =>
  new Promise<Point | null>((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) =>
        error.code === error.PERMISSION_DENIED ? resolve(null) : reject(new Error(error.message)),
      OPTIONS,
    );
  });
