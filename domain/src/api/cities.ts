import { z } from 'zod';
import { LIMITS } from '../limits';
import { city } from '../schemas/city';
import { latitude, listOf, longitude, text } from '../schemas/fields';
import { endpoint } from './endpoint';

export const citiesApi = {
  search: endpoint({
    method: 'get',
    path: '/cities',
    access: 'public',
    summary: 'Find US cities by name, "name, state" or ZIP, best first',
    query: z.object({ q: text(LIMITS.nameLength) }),
    answer: listOf(city),
  }),
  nearest: endpoint({
    method: 'get',
    path: '/cities/nearest',
    access: 'user',
    summary: 'Find the US city nearest to a position; null when none is near',
    query: z.object({
      lat: z.coerce.number<number>().pipe(latitude),
      lng: z.coerce.number<number>().pipe(longitude),
    }),
    answer: z.object({ city: city.nullable() }),
  }),
};
