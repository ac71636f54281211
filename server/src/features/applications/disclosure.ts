import { isCandidateOnly } from '@hjs/domain/rules/application-status';
import { withoutRepeats } from '@hjs/domain/schemas/fields';
import type { Visibility } from '@hjs/domain/schemas/profile';
import type { Db } from '../../db/database';
import type { ApplicationRow } from '../../db/tables/applications';
import type { ProfileRow } from '../../db/tables/profiles';
import { pausedShares } from '../auth/paused-shares';
import { experiencesOf } from '../profile/experiences';

/** The part of an application, stored or only previewed, that decides what a recruiter gets. */
export type Sending = Pick<
  ApplicationRow,
  | 'userId'
  | 'status'
  | 'hiddenFromStatus'
  | 'includeExperience'
  | 'resumeFileId'
  | 'sharedCredentialIds'
  | 'coverNote'
  | 'lastSharedProfile'
> & { id?: string };

/** False once the candidate has withdrawn it, set it aside or deleted it. */
export const isShared = ({ status, hiddenFromStatus }: Sending) =>
  hiddenFromStatus === null && !isCandidateOnly(status);

/** What the application included, and the visibility toggles still allow, while it stands. */
function allowedBy(sending: Sending, visibility: Visibility, paused: Set<string | undefined>) {
  const stands = isShared(sending) && !paused.has(sending.id);
  return {
    coverNote: stands ? sending.coverNote : null,
    experience: stands && visibility.experience && sending.includeExperience,
    resumeFileId: stands && visibility.resume ? sending.resumeFileId : null,
    credentialIds: stands && visibility.credentials ? sending.sharedCredentialIds : [],
  };
}

/**
 * The one decision on what a recruiter sees: the Applicants view, the Preview and file downloads
 * all start here. It takes five queries for any number of applications, and drops those of
 * deleted accounts.
 */
export async function disclose<One extends Sending>(db: Db, sendings: One[]) {
  const userIds = withoutRepeats(sendings.map(({ userId }) => userId));
  const profiles = await db('profiles')
    .join('users', 'users.id', 'profiles.userId')
    .whereIn('userId', userIds)
    .whereNull('deletedAt')
    .select<(ProfileRow & { timeZone: string })[]>('profiles.*', 'timeZone');
  const paused = await pausedShares(db, userIds);
  const allowed = sendings.flatMap((sending) => {
    const profile = profiles.find(({ userId }) => userId === sending.userId);
    return profile ? { sending, profile, ...allowedBy(sending, profile.visibility, paused) } : [];
  });

  const experiences = await experiencesOf(db, userIds);
  const credentials = await db('credentials')
    .whereRaw('id = any(?)', [
      withoutRepeats(allowed.flatMap(({ credentialIds }) => credentialIds)),
    ])
    .orderBy([{ column: 'kind', order: 'desc' }, 'name', 'id']);
  const fileIds = [
    ...allowed.flatMap(({ resumeFileId }) => resumeFileId ?? []),
    ...credentials.flatMap(({ fileId }) => fileId ?? []),
  ];
  const files = await db('files').whereRaw('id = any(?)', [withoutRepeats(fileIds)]);
  const filesById = new Map(files.map((file) => [file.id, file]));
  const fileOf = (id: string | null) => (id === null ? null : (filesById.get(id) ?? null));

  return allowed.map(({ sending, profile, coverNote, experience, resumeFileId, credentialIds }) => {
    const chosen = new Set(credentialIds);
    return {
      sending,
      profile: { ...profile, ...sending.lastSharedProfile },
      coverNote,
      experience: experience ? experiences.filter(({ userId }) => userId === sending.userId) : [],
      resume: fileOf(resumeFileId),
      credentials: credentials
        .filter(({ id }) => chosen.has(id))
        .map((credential) => ({ ...credential, file: fileOf(credential.fileId) })),
    };
  });
}

export type Disclosed<One extends Sending = Sending> = Awaited<
  ReturnType<typeof disclose<One>>
>[number];
