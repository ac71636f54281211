import { clearDownloads } from '@/device/local-files';
import type { Feature } from '@/navigation/feature';

export const files: Feature = { clearLocalData: clearDownloads };
