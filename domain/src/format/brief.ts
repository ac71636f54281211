import type { Job } from '../schemas/job';
import { formatPay, formatPlace } from './job';
import { topPay, type Pay } from '../rules/pay';
import { countOf } from './words';

export type NamedJob = Pay & Pick<Job, 'title' | 'facility' | 'city' | 'state'>;

/** "3 new matches. Best: ICU Nurse · Harbor General · Oakland, CA · $78–$96/hr" */
export function newsSentence(kind: 'matches' | 'nearby', count: number, best: NamedJob) {
  const pay = topPay(best) === null ? [] : [formatPay(best)];
  const name = [best.title, formatPlace(best), ...pay].join(' · ');
  const [news, lead] =
    kind === 'matches'
      ? [countOf(count, 'new match', 'new matches'), 'Best']
      : [`${countOf(count, 'new job')} near you`, 'Newest'];
  return count === 1 ? `${news}: ${name}` : `${news}. ${lead}: ${name}`;
}
