import { z } from 'zod';
import { STATES } from '../catalog/states';
import { latitude, longitude } from './fields';

export const city = z.object({
  name: z.string(),
  state: z.enum(STATES),
  lat: latitude,
  lng: longitude,
});
export type City = z.infer<typeof city>;
