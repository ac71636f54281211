import { z } from 'zod';
import { listOf } from '../schemas/fields';
import {
  device,
  deviceToken,
  inboxItem,
  inboxConfirmation,
  notificationSettings,
  notificationSettingsChanges,
} from '../schemas/notification';
import { endpoint } from './endpoint';

export const notificationsApi = {
  registerDevice: endpoint({
    method: 'post',
    path: '/device-tokens',
    access: 'user',
    summary: 'Send this user’s pushes to a device, until this session signs out',
    body: device,
    answer: device,
    status: 201,
  }),
  inbox: endpoint({
    method: 'get',
    path: '/notifications',
    access: 'user',
    summary: 'List the oldest notifications that a device has not yet taken',
    query: z.object({ token: deviceToken }),
    answer: listOf(inboxItem),
  }),
  confirm: endpoint({
    method: 'post',
    path: '/notifications/receipts',
    access: 'user',
    summary: 'Take notifications off a device’s list',
    body: inboxConfirmation,
  }),
  settings: endpoint({
    method: 'get',
    path: '/notification-settings',
    access: 'user',
    summary: 'Read the notification settings',
    answer: notificationSettings,
  }),
  updateSettings: endpoint({
    method: 'patch',
    path: '/notification-settings',
    access: 'user',
    summary: 'Change the reminder hour, email or a kind of notification',
    body: notificationSettingsChanges,
    answer: notificationSettings,
  }),
};
