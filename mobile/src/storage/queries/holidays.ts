import type { Holiday } from '../../api/types';
import type { Reader } from '../database';

export function listHolidaysFrom(reader: Reader, firstDay: string): Promise<Holiday[]> {
  return reader.getAll<Holiday>('SELECT * FROM holidays WHERE date >= ? ORDER BY date', [firstDay]);
}
