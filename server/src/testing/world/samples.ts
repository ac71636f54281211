import { accountSamples } from './account-samples';
import { hiringSamples } from './hiring-samples';
import { jobSamples } from './job-samples';
import { walletSamples } from './wallet-samples';

/** At least one for every route; http/access.test.ts fails on a route that has none. */
export const samples = [...accountSamples, ...walletSamples, ...jobSamples, ...hiringSamples];
