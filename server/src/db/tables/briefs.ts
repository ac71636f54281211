export interface BriefRow {
  userId: string;
  date: string;
  builtAt: Date;
  isDaily: boolean;
  matchVersion: number;
  jobIds: string[];
  scores: number[];
}

interface JobMarkRow {
  userId: string;
  jobId: string;
  markedAt: Date;
}

interface SeenJobRow {
  userId: string;
  jobId: string;
  shownOn: string | null;
  viewedAt: Date | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    briefs: BriefRow;
    briefRuns: { timeZone: string; date: string };
    hiddenJobs: JobMarkRow;
    savedJobs: JobMarkRow;
    seenJobs: SeenJobRow;
  }
}
