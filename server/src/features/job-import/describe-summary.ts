import { formatNumber } from '@hjs/domain/format/words';
import type { ImportSummary } from './import-jobs';

const LISTED_ROWS = 20;

function section(heading: string, lines: string[]) {
  return lines.length > 0 ? [[heading, ...lines.map((line) => `  ${line}`)].join('\n')] : [];
}

const tally = (counts: Record<string, number>) =>
  Object.entries(counts)
    .sort(([, a], [, b]) => b - a)
    .map(([name, total]) => `${formatNumber(total).padStart(7)}  ${name}`);

/** The summary as an operator reads it. */
export function describeSummary(summary: ImportSummary, dryRun: boolean) {
  const { created, updated, unchanged, closed, skipped, closingHeldByLine } = summary;
  const totals = Object.entries({ created, updated, unchanged, closed, skipped: skipped.length })
    .map(([name, total]) => `${formatNumber(total)} ${name}`)
    .join(', ');
  const skippedHeading =
    skipped.length > LISTED_ROWS
      ? `The first ${LISTED_ROWS} skipped rows (--json lists all):`
      : 'Skipped rows:';
  const ignored = summary.ignoredColumns.map((name) => JSON.stringify(name)).join(', ');
  return [
    ...section(
      skippedHeading,
      skipped.slice(0, LISTED_ROWS).map(({ line, reason }) => `Line ${line}: ${reason}`),
    ),
    ...section('Skipped, by reason:', tally(summary.skippedByCause)),
    ...section('Loaded with a warning:', tally(summary.warnings)),
    ...(ignored ? [`Ignored columns: ${ignored}`] : []),
    ...(closingHeldByLine === null
      ? []
      : [
          `No job was closed, because line ${closingHeldByLine} could be any of them. Fix or remove it.`,
        ]),
    dryRun ? `Dry run, nothing saved: ${totals}.` : `Jobs: ${totals}.`,
  ].join('\n\n');
}
