import { z } from 'zod';
import { id } from '../schemas/fields';
import { endpoint } from './endpoint';

const calendarLink = z.object({ id, url: z.string() });

export const calendarApi = {
  get: endpoint({
    method: 'get',
    path: '/calendar-link',
    access: 'candidate',
    summary: 'Read your calendar link, if you have one',
    answer: z.object({ link: calendarLink.nullable() }),
  }),
  create: endpoint({
    method: 'post',
    path: '/calendar-link',
    access: 'candidate',
    summary: 'Get the address of an iCalendar feed of your expiry dates and interviews',
    answer: calendarLink,
  }),
  revoke: endpoint({
    method: 'delete',
    path: '/calendar-link',
    access: 'candidate',
    summary: 'End your calendar link at once; the next one has a new address',
    endsAccess: true,
  }),
};
