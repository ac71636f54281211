import { mailLogPath } from '../adapters/mail';
import { holdsSampleData } from '../sample/load';
import { readSettings } from '../settings';
import { environment } from './environment';
import { serve } from './serve';

export async function start() {
  const settings = readSettings(environment());
  const { dataDir, smtpUrl } = settings;
  if (holdsSampleData(dataDir)) {
    throw new Error(`${dataDir} holds the demo's sample data. Choose another DATA_DIR.`);
  }
  const notes = [`Data folder: ${dataDir}`];
  if (!smtpUrl)
    notes.push(`SMTP_URL is not set, so mail is shown here and in ${mailLogPath(dataDir)}`);
  await serve(settings, { notes });
}
