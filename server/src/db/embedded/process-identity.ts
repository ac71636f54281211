import { existsSync, readFileSync, readlinkSync, statSync } from 'node:fs';
import { hostname } from 'node:os';

const hasProcFs = existsSync('/proc/self/stat');

/** Process ids mean something only among processes with the same scope: one host or container. */
export function processScope(): string {
  return hasProcFs ? `${hostname()} ${readlinkSync('/proc/self/ns/pid')}` : hostname();
}

/**
 * Undefined when no such process runs. Where the system tells when a process started, the mark
 * differs for a later one that is given the same id, as after a reboot or a container restart.
 */
export function processMark(pid: number): string | undefined {
  try {
    if (!hasProcFs) {
      process.kill(pid, 0);
      return 'running';
    }
    const stat = readFileSync(`/proc/${pid}/stat`, 'utf8');
    const fields = stat.slice(stat.lastIndexOf(')') + 2).split(' ');
    const [state, startTicks] = [fields[0], fields[19]];
    const boot = readFileSync('/proc/sys/kernel/random/boot_id', 'utf8').trim();
    return state === 'Z' ? undefined : `${boot} ${startTicks}`;
  } catch {
    return undefined;
  }
}

/** The same by any path and after a rename, but not for a copy. */
export function folderId(path: string): string {
  const { dev, ino } = statSync(path, { bigint: true });
  return `${dev}:${ino}`;
}
