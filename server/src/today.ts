import { localDate } from '@hjs/domain/rules/calendar';
import type { Context } from './context';

/** The date where a user is, which is often not the server's. */
export const todayOf = ({ clock }: Context, { timeZone }: { timeZone: string }) =>
  localDate(clock.now(), timeZone);
