/** Stands still at `start`; without one it follows real time until it is set. */
export function createTestClock(start?: string | Date) {
  let fixed = start === undefined ? undefined : new Date(start);
  const now = () => new Date(fixed ?? Date.now());
  return {
    now,
    set(moment: string | Date) {
      fixed = new Date(moment);
    },
    advance(ms: number) {
      fixed = new Date(now().getTime() + ms);
    },
  };
}

export type TestClock = ReturnType<typeof createTestClock>;
