import type { Report } from '../../api/types';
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
  const reports = await reader.getAll<ReportSummary>(
    `SELECT reports.*, properties.name, properties.active AS isPropertyActive,
            EXISTS (SELECT 1 FROM recipients WHERE propertyId = properties.id) AS hasRecipients
     FROM reports JOIN properties ON properties.id = reports.propertyId`,
  );
  const getMonthIndex = ({ month }: Report): number => Number(month.replace('-', ''));
  return sortByName(reports).sort((first, second) => getMonthIndex(second) - getMonthIndex(first));
}
