import { formatNumber } from '@hjs/domain/format/words';
import type { RowProblem } from './row-problem';

const LISTED_ROWS = 20;

const section = (heading: string, lines: string[]) =>
  lines.length > 0 ? [[heading, ...lines.map((line) => `  ${line}`)].join('\n')] : [];

/** Rows that had a problem, and how many had each kind. */
class ProblemList {
  readonly rows: { line: number; reason: string }[] = [];
  private readonly countByCause = new Map<string, number>();

  add(line: number, { cause, reason }: Pick<RowProblem, 'cause' | 'reason'>) {
    this.rows.push({ line, reason });
    this.countByCause.set(cause, (this.countByCause.get(cause) ?? 0) + 1);
  }

  describe(heading: string) {
    const lines = this.rows
      .slice(0, LISTED_ROWS)
      .map(({ line, reason }) => `Line ${line}: ${reason}`);
    if (this.rows.length <= LISTED_ROWS) return section(`${heading}:`, lines);
    const counts = [...this.countByCause]
      .sort(([, a], [, b]) => b - a)
      .map(([cause, count]) => `${formatNumber(count).padStart(7)}  ${cause}`);
    return [
      ...section(`${heading}, the first ${LISTED_ROWS} (--json lists all):`, lines),
      ...section(`${heading}, by reason:`, counts),
    ];
  }
}

export class ImportSummary {
  readonly counts = { created: 0, updated: 0, unchanged: 0, reopened: 0, closed: 0 };
  readonly skipped = new ProblemList();
  /** For rows that did load. */
  readonly warnings = new ProblemList();

  constructor(
    private readonly ignoredColumns: string[],
    private readonly dryRun: boolean,
  ) {}

  toJSON() {
    return { ...this.counts, skipped: this.skipped.rows, warnings: this.warnings.rows };
  }

  totals() {
    const totals = Object.entries({ ...this.counts, skipped: this.skipped.rows.length })
      .map(([name, total]) => `${formatNumber(total)} ${name}`)
      .join(', ');
    return `${this.dryRun ? 'Dry run, nothing saved' : 'Jobs'}: ${totals}.`;
  }

  /** As an operator reads it. */
  describe() {
    const ignored = this.ignoredColumns.map((name) => JSON.stringify(name)).join(', ');
    return [
      ...this.skipped.describe('Skipped rows'),
      ...this.warnings.describe('Warnings'),
      ...(ignored ? [`Ignored columns: ${ignored}`] : []),
      this.totals(),
    ].join('\n\n');
  }
}
