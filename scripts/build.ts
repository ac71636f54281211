import { buildIfStale, type Target } from './build/target';
import { cities } from './build/cities';
import { phones, web } from './build/app';
import { server } from './build/server';

const targets: Record<string, Target[] | undefined> = {
  cities: [cities],
  server: [cities, server],
  web: [web],
  phones: [phones],
};

try {
  for (const name of process.argv.slice(2)) {
    const steps = targets[name];
    if (!steps) throw new Error(`No such target: ${name}`);
    for (const step of steps) await buildIfStale(step);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
