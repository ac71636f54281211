import { applicationPlace, applicationTitle } from '@hjs/domain/format/application';
import { formatPlace } from '@hjs/domain/format/job';
import { TRACKER_ORDER, type ApplicationStatus } from '@hjs/domain/rules/application-status';
import type {
  Application,
  ApplicationList,
  DeletedApplication,
} from '@hjs/domain/schemas/application';

/** A longer group is folded, so that hundreds of applications never bury the next one. */
const FOLDED_SIZE = 5;

export type GroupId = ApplicationStatus | 'deleted';

export type TrackerRow =
  | { type: 'group'; id: GroupId; count: number; foldedSize: number; isOpen: boolean }
  | { type: 'card'; id: string; application: Application }
  | { type: 'deleted'; id: string; application: DeletedApplication };

interface TrackerView {
  search: string;
  opened: readonly GroupId[];
  /** Leads its group whatever its date, so that it is seen to be saved. */
  firstId: string | null;
}

/** The applications that hold every word of `search`, under a heading for each status. */
export function trackerRows(
  { items, deleted }: ApplicationList,
  { search, opened, firstId }: TrackerView,
) {
  const words = search.toLowerCase().split(/\s+/);
  const matches = (...texts: string[]) => {
    const text = texts.join(' ').toLowerCase();
    return words.every((word) => text.includes(word));
  };
  function group(id: GroupId, rows: TrackerRow[], foldedSize: number): TrackerRow[] {
    if (rows.length === 0) return [];
    const isOpen = opened.includes(id);
    const heading = { type: 'group', id, count: rows.length, foldedSize, isOpen } as const;
    return [heading, ...(isOpen ? rows : rows.slice(0, foldedSize))];
  }

  const cards = [
    ...items.filter(({ id }) => id === firstId),
    ...items.filter(({ id }) => id !== firstId),
  ]
    .filter((one) => matches(applicationTitle(one), applicationPlace(one)))
    .map((application) => ({ type: 'card', id: application.id, application }) as const);
  const removed = deleted
    .filter(({ terms }) => matches(terms.title, formatPlace(terms)))
    .map((application) => ({ type: 'deleted', id: application.id, application }) as const);
  return [
    ...TRACKER_ORDER.flatMap((status) =>
      group(
        status,
        cards.filter(({ application }) => application.status === status),
        FOLDED_SIZE,
      ),
    ),
    ...group('deleted', removed, 0),
  ];
}
