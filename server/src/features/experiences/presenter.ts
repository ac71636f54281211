import type { Experience } from '@hjs/domain/schemas/experience';
import type { ExperienceRow } from '../../db/tables/experiences';

export const presentExperience = (row: ExperienceRow): Experience => ({
  id: row.id,
  employer: row.employer,
  title: row.title,
  unit: row.unit,
  startDate: row.startDate,
  endDate: row.endDate,
});
