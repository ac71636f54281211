import { setTimeout as sleep } from 'node:timers/promises';

export const RETRY_MS = 100;

/** The process that opens an installation. */
export interface Opener {
  /** The operator command that it runs. A server has none, and only a server upgrades. */
  command?: string;
  mayCreate: boolean;
  /** Shows a line to the operator. */
  tell: (text: string) => void;
  /** Pauses before the next try at something that another process holds. Throws to give up. */
  waitFor: (what: string) => Promise<void>;
}

export const SILENT_SERVER: Opener = {
  mayCreate: true,
  tell: () => {},
  waitFor: () => sleep(RETRY_MS),
};

export const noInstallationIn = (place: string) =>
  new Error(`There is no installation in ${place}. Check DATA_DIR and DATABASE_URL.`);
