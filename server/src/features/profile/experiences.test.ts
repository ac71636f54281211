import { LIMITS } from '@hjs/domain/limits';
import { afterAll, expect, test } from 'vitest';
import { ICU_POSITION } from '../../testing/applying';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

test('positions are listed current first, and changed by their owner alone', async () => {
  const [user, other] = [await server.candidate(), await server.candidate()];
  const { body: past } = await user.post('/experiences', {
    ...ICU_POSITION,
    endDate: '2022-01-01',
  });
  const { body: current } = await user.post('/experiences', ICU_POSITION).expect(201);
  expect((await user.get('/experiences')).body.items).toEqual([current, past]);

  const path = `/experiences/${past.id}`;
  await other.patch(path, { title: 'Mine' }).expect(404);
  await other.delete(path).expect(404);
  await user.patch(path, { startDate: '2022-01-02' }).expect(400);
  expect((await user.patch(path, { unit: null })).body).toEqual({ ...past, unit: null });
  await user.delete(path).expect(204);
  expect((await user.get('/experiences')).body.items).toEqual([current]);
});

test('the cap holds under parallel requests', async () => {
  const user = await server.candidate();
  const answers = await Promise.all(
    Array.from({ length: LIMITS.experiences + 3 }, () => user.post('/experiences', ICU_POSITION)),
  );
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(3);
  expect((await user.get('/experiences')).body.items).toHaveLength(LIMITS.experiences);
});

test('a position cannot start in the future', async () => {
  const user = await server.candidate();
  const position = { employer: 'Summit Health', title: 'Staff Nurse', startDate: '2020-03-01' };
  const { body } = await user.post('/experiences', position).expect(201);
  await user.post('/experiences', { ...position, startDate: '2132-01-01' }).expect(400);
  await user.patch(`/experiences/${body.id}`, { startDate: '2132-01-01' }).expect(400);
});
