import { storedFile } from '../schemas/file';
import { endpoint } from './endpoint';

export const filesApi = {
  upload: endpoint({
    method: 'post',
    path: '/files',
    access: 'user',
    summary: 'Upload a PDF, JPEG or PNG; it is removed after a day unless it is attached',
    transfer: 'upload',
    answer: storedFile,
    status: 201,
  }),
  download: endpoint({
    method: 'get',
    path: '/files/:id',
    access: 'user',
    summary: 'Download a file that is your own or was shared with you',
    transfer: 'download',
  }),
  describe: endpoint({
    method: 'get',
    path: '/files/:id/details',
    access: 'user',
    summary: 'Read the name, type and size of a file that you may download',
    answer: storedFile,
  }),
};
