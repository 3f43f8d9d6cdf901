import type { Property, Report } from '../../api/types';
import type { Reader } from '../database';
import { sortByName } from './properties';

export interface ReportSummary extends Report {
  /** The property's name. */
  name: string;
  isPropertyActive: boolean;
  /** Whether the property has recipients now. */
  hasRecipients: boolean;
}

/** Returns the reports of the latest month first, and by property name within a month. */
export async function listReports(reader: Reader): Promise<ReportSummary[]> {
  // Sorting the properties takes far fewer of the collator's slow comparisons than the reports.
  const properties = sortByName(
    await reader.getAll<Pick<Property, 'id' | 'name'>>('SELECT id, name FROM properties'),
  );
  return reader.getAll(
    `SELECT reports.*, properties.name, properties.active AS isPropertyActive,
            EXISTS (SELECT 1 FROM recipients WHERE propertyId = properties.id) AS hasRecipients
     FROM json_each(?) AS sorted
     CROSS JOIN properties ON properties.id = sorted.value
     JOIN reports ON reports.propertyId = properties.id
     ORDER BY month DESC, sorted.key`,
    [JSON.stringify(properties.map(({ id }) => id))],
  );
}
