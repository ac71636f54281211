import { addInstalledTemplate } from '../../server/src/testing/database';
import { startPostgres } from '../../server/src/testing/postgres-cluster';

/** Starts a throwaway cluster for the whole run; the workers inherit its address. */
export async function setup() {
  const cluster = await startPostgres({ fsync: false });
  await addInstalledTemplate(cluster.url);
  process.env.TEST_DATABASE_URL = cluster.url;
  return () => cluster.stop();
}
