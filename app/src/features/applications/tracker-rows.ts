import { applicationPlace, applicationTitle } from '@hjs/domain/format/application';
import { APPLICATION_STATUSES, type ApplicationStatus } from '@hjs/domain/rules/application-status';
import type { Application } from '@hjs/domain/schemas/application';

/** A longer group is folded, so that hundreds of applications never bury an offer. */
export const FOLDED_SIZE = 5;

export type TrackerRow =
  | { type: 'group'; id: ApplicationStatus; count: number; isOpen: boolean }
  | { type: 'card'; id: string; application: Application };

/** The applications that hold every word of `search`, under a heading for each status. */
export function trackerRows(
  applications: readonly Application[],
  search: string,
  opened: readonly ApplicationStatus[],
): TrackerRow[] {
  const words = search.toLowerCase().split(/\s+/);
  const found = applications.filter((one) => {
    const text = `${applicationTitle(one)} ${applicationPlace(one)}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
  return APPLICATION_STATUSES.flatMap((status): TrackerRow[] => {
    const group = found.filter((one) => one.status === status);
    if (group.length === 0) return [];
    const isOpen = opened.includes(status);
    const shown = isOpen ? group : group.slice(0, FOLDED_SIZE);
    return [
      { type: 'group', id: status, count: group.length, isOpen },
      ...shown.map((application) => ({ type: 'card' as const, id: application.id, application })),
    ];
  });
}
