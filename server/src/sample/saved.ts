import type { SavedSearchInput } from '@hjs/domain/schemas/search';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/accounts';
import { addToList } from '../features/jobs/job-lists';
import { saveSearch, searchesOf } from '../features/search/saved-searches';

const SEARCHES: SavedSearchInput[] = [
  { name: 'Travel ICU', frequency: 'weekly', query: { specialty: ['icu'], jobType: ['travel'] } },
  {
    name: 'Nights near home',
    frequency: 'daily',
    query: { keyword: 'RN', shift: ['night'], lat: 37.8044, lng: -122.2708, radiusMiles: 25 },
    place: 'Oakland, CA',
  },
];

export async function loadSampleSaved(ctx: Context, candidate: UserRow) {
  const names = await searchesOf(ctx.db, candidate.id).pluck('name');
  for (const search of SEARCHES.filter(({ name }) => !names.includes(name))) {
    await saveSearch(ctx, candidate, search);
  }
  const jobIds = await ctx
    .db('jobs')
    .where({ profession: 'rn', specialty: 'cvicu', state: 'CA' })
    .orderBy('importKey')
    .limit(2)
    .pluck('id');
  for (const id of jobIds) await addToList(ctx, 'savedJobs', candidate, id);
}
