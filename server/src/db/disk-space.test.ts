import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { afterEach, expect, it, vi } from 'vitest';
import { createDiskGuard } from './disk-space';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('compares the free space with the reserve', () => {
  expect(createDiskGuard(tmpdir(), 1).isLow()).toBe(false);
  expect(createDiskGuard(tmpdir(), Number.MAX_SAFE_INTEGER).isLow()).toBe(true);
});

it('reuses a reading briefly, then notices that space was freed', () => {
  vi.useFakeTimers();
  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 1, bsize: 512 });
  const guard = createDiskGuard(tmpdir(), 1024);
  expect(guard.isLow()).toBe(true);
  statfs.mockReturnValue({ bavail: 2, bsize: 512 });
  expect(guard.isLow()).toBe(true);
  vi.advanceTimersByTime(1000);
  expect(guard.isLow()).toBe(false);
});
