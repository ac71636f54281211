import type { Cells } from './columns';

interface Row {
  line: number;
  cells: Cells;
}

const NUMERIC_DATE = /^(\d\d?)[/.-](\d\d?)[/.-]\d\d/;

/**
 * Dates are read month first. A file that has 24/12/2026 and nothing like 12/24/2026 is written
 * day first, and its 3/12/2026 would be misread without a sign.
 */
export class DateOrderCheck {
  private dayFirst: Row | undefined;
  private hasMonthFirst = false;
  private hasAmbiguous = false;

  see(row: Row) {
    const [, first, second] = NUMERIC_DATE.exec(row.cells.posted ?? '')?.map(Number) ?? [];
    if (!first || !second || Math.max(first, second) > 31) return;
    if (first > 12 && second <= 12) this.dayFirst ??= row;
    else if (first <= 12 && second > 12) this.hasMonthFirst = true;
    else if (first <= 12 && first !== second) this.hasAmbiguous = true;
  }

  problem() {
    if (!this.dayFirst || !this.hasAmbiguous || this.hasMonthFirst) return null;
    const { line, cells } = this.dayFirst;
    return `The dates are written day first (line ${line}: ${JSON.stringify(cells.posted)}). Write them as 2027-01-31 or 1/31/2027.`;
  }
}
