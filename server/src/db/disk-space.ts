import fs from 'node:fs';

const READING_LIFETIME_MS = 250;

interface DiskGuard {
  isLow(): boolean;
}

/** The embedded engine hangs on a full disk, so writers stop while only the reserve is left. */
export function createDiskGuard(dataDir: string, reserveBytes: number): DiskGuard {
  let readAt = -Infinity;
  let low = false;
  return {
    isLow() {
      if (performance.now() - readAt >= READING_LIFETIME_MS) {
        const { bavail, bsize } = fs.statfsSync(dataDir);
        low = bavail * bsize < reserveBytes;
        readAt = performance.now();
      }
      return low;
    },
  };
}
