import { join } from 'node:path';
import { Router, static as serveFolder } from 'express';

/** The app's web build under /app/. Any path that is not one of its files opens the app. */
export function webApp(webDir: string) {
  const router = Router();
  router.get('/', (_req, res) => {
    res.redirect('/app/');
  });
  // The names in these folders hold a hash of their content.
  for (const folder of ['_expo', 'assets']) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(`/app/${folder}`, serveFolder(join(webDir, folder), options));
  }
  router.use('/app', serveFolder(webDir));
  router.get('/app/{*screen}', (_req, res) => {
    res.sendFile('index.html', { root: webDir });
  });
  return router;
}
