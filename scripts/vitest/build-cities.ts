import { cities } from '../build/cities';
import { buildIfStale } from '../build/target';

export const setup = () => buildIfStale(cities);
