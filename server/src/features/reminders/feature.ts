import type { Feature } from '../feature';
import { reminderMailWorker } from './mail';
import { dueReminders } from './send-due';

export const reminders: Feature = { workers: [reminderMailWorker], dueWork: [dueReminders] };
