import { citiesApi } from '@hjs/domain/api/cities';
import type { Point } from '@hjs/domain/rules/distance';
import type { City } from '@hjs/domain/schemas/city';
import { useMutation } from '@tanstack/react-query';

import { call } from '@/api/client';
import { toast } from '@/components/feedback/toast';
import { currentPosition } from '@/device/location';

/** Indoors, a phone can wait for a fix without end. It includes the time to answer the prompt. */
const PATIENCE_MS = 30_000;

type Outcome = City | 'denied' | 'unknown';

function positionInTime() {
  return new Promise<Point | null>((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    void currentPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** About half a mile: enough to name the city, and too little to name the house. */
const blurred = (degrees: number) => Number(degrees.toFixed(2));

async function findMyCity(): Promise<Outcome> {
  const position = await positionInTime().catch(() => undefined);
  if (position === null) return 'denied';
  if (position === undefined) return 'unknown';
  const query = { lat: blurred(position.lat), lng: blurred(position.lng) };
  return (await call(citiesApi.nearest, { query })).city ?? 'unknown';
}

/** Finds the city that the phone is in. `problem` says why the last try could not. */
export function useNearMe(onFound: (city: City) => void) {
  const { mutate, data, isPending } = useMutation({
    mutationFn: findMyCity,
    onSuccess: (outcome) => {
      if (typeof outcome === 'object') onFound(outcome);
    },
    onError: toast.error,
  });
  return {
    locate: () => {
      if (!isPending) mutate();
    },
    isLocating: isPending,
    problem: typeof data === 'string' ? data : null,
  };
}
