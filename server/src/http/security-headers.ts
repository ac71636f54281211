import helmet from 'helmet';
import type { Settings } from '../settings';

export function securityHeaders({ publicUrl }: Settings) {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    // A plain-http installation must stay reachable from a phone on the same network.
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Blobs are photos and documents that the user picked or downloaded.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}
