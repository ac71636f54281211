import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import type { FileRow } from '../../db/tables/files';
import { applicantFiles } from '../applicants/policy';

/** Whether a file's owner has, at this moment, shared it with the viewer. */
export type FileGrant = (db: Db, viewer: UserRow, file: FileRow) => Promise<boolean>;

/** Every way in which a signed-in user may read a file that is not their own. */
export const FILE_GRANTS: FileGrant[] = [applicantFiles];
