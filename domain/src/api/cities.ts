import { z } from 'zod';
import { LIMITS } from '../limits';
import { city } from '../schemas/city';
import { listOf, text } from '../schemas/fields';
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
};
