export const YEAR_DAYS = 365;

/** The share of the bar that one label takes. */
export const LABEL_WIDTH = 0.24;

interface Dated {
  daysLeft: number;
}

export const withinYear = <One extends Dated>(credentials: readonly One[]) =>
  credentials.filter(({ daysLeft }) => daysLeft >= 0 && daysLeft <= YEAR_DAYS);

/** Places labels over a bar from 0 to 1, for dates in order. Those too close together share one. */
export function placeLabels<One extends Dated>(credentials: readonly One[]) {
  const labels: { first: One; others: number; start: number; gap: number }[] = [];
  for (const credential of credentials) {
    const last = labels.at(-1);
    const free = last ? last.start + LABEL_WIDTH : 0;
    const centered = credential.daysLeft / YEAR_DAYS - LABEL_WIDTH / 2;
    const start = Math.min(Math.max(centered, 0), 1 - LABEL_WIDTH);
    if (last && start < free) last.others += 1;
    else labels.push({ first: credential, others: 0, start, gap: start - free });
  }
  return labels;
}
