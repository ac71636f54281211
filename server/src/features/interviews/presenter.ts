import type { Interview } from '@hjs/domain/schemas/interview';
import type { InterviewRow } from '../../db/tables/applications';

export const presentInterview = (row: InterviewRow): Interview => ({
  id: row.id,
  applicationId: row.applicationId,
  startsAt: row.startsAt.toISOString(),
  type: row.type,
  where: row.where,
  notes: row.notes,
});
