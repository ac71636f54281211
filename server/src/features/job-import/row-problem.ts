const QUOTED_LENGTH = 60;

/** Why a row, or a part of it, is left out. Summaries count by `cause`; `detail` is the value. */
export class RowProblem {
  readonly reason: string;

  constructor(
    readonly cause: string,
    detail?: string,
  ) {
    this.reason = detail ? `${cause}: ${JSON.stringify(detail.slice(0, QUOTED_LENGTH))}` : cause;
  }
}

/** Reports something that was left out of a row that still loads. */
export type Warn = (problem: RowProblem) => void;
