import { z } from 'zod';
import { STATES } from '../catalog/states';
import { latitude, longitude } from './fields';

export const city = z.object({
  name: z.string(),
  state: z.enum(STATES),
  lat: latitude,
  lng: longitude,
  /** The ZIP code that it was found by, whose position it then has. */
  zip: z.string().optional(),
});
export type City = z.infer<typeof city>;
