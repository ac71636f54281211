import { listOf } from '../schemas/fields';
import { shareLink, shareLinkInput } from '../schemas/share-link';
import { endpoint } from './endpoint';

export const shareLinksApi = {
  list: endpoint({
    method: 'get',
    path: '/share-links',
    access: 'candidate',
    summary: 'List all your share links, newest first',
    answer: listOf(shareLink),
  }),
  create: endpoint({
    method: 'post',
    path: '/share-links',
    access: 'candidate',
    summary: 'Create a link to a public page that shows the chosen credentials',
    body: shareLinkInput,
    answer: shareLink,
    status: 201,
  }),
  revoke: endpoint({
    method: 'post',
    path: '/share-links/:id/revoke',
    access: 'candidate',
    summary: 'End a link at once, for its page and its files',
    answer: shareLink,
    endsAccess: true,
  }),
};
