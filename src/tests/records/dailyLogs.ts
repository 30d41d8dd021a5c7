import { LEAD } from './users';
import type { DailyLogRecord } from '../../api/generated/schema';

export function buildDailyLog(fields: Partial<DailyLogRecord> = {}): DailyLogRecord {
  return {
    id: 'log-1',
    authorId: LEAD.id,
    authorName: LEAD.name,
    date: '2027-01-07',
    weather: 'Light snow, 28°F',
    crewCount: 4,
    notes: 'Pulled SLC 2 through the north corridor.',
    photoKeys: [],
    ...fields,
  };
}
