import type { SavedSearch, SavedSearchInput } from '@hjs/domain/schemas/search';
import type { TestServer } from './test-server';

export const ICU_SEARCH: SavedSearchInput = {
  name: 'ICU near home',
  frequency: 'daily',
  query: { keyword: 'icu', lat: 37.8044, lng: -122.2708, radiusMiles: 25 },
};

/** A candidate in Los Angeles time with a device, and the digests that have been pushed to it. */
export async function createSubscriber(server: TestServer) {
  const user = await server.candidate();
  const token = `device-${user.id}`;
  await user.post('/device-tokens', { token, platform: 'ios' });
  return {
    user,
    async save(search: Partial<SavedSearchInput> = {}) {
      const answer = await user.post('/saved-searches', { ...ICU_SEARCH, ...search }).expect(201);
      return answer.body as SavedSearch;
    },
    digests: () =>
      server
        .pushes(token)
        .map(({ payload }) => payload)
        .filter(({ kind }) => kind === 'saved_search'),
  };
}
