import { citiesApi } from '@hjs/domain/api/cities';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { nearestCity, searchCities } from './gazetteer';

export const cities: Feature = {
  routes: [
    route(citiesApi.search, ({ query }) => ({ items: searchCities(query.q) })),
    route(citiesApi.nearest, ({ query }) => ({ city: nearestCity(query) })),
  ],
};
