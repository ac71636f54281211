const QUOTED_LENGTH = 60;

/** Why a row cannot be loaded. Summaries count by `cause`, and `detail` shows the offending value. */
export class RowProblem {
  readonly reason: string;

  constructor(
    readonly cause: string,
    detail?: string,
  ) {
    this.reason = detail ? `${cause}: ${JSON.stringify(detail.slice(0, QUOTED_LENGTH))}` : cause;
  }
}

/** Counts something that was left out of a row that still loads. */
export type Warn = (warning: string) => void;
