import type { Property, Recipient, Template } from '../../api/types';
import type { Reader } from '../database';
import type { LocalInspection } from '../rows';

export interface PropertySummary extends Pick<Property, 'id' | 'name' | 'addressText'> {
  areaCount: number;
  /** Areas that have points. */
  inspectableCount: number;
  dueCount: number;
}

export interface PropertyDetail extends Property {
  recipients: Recipient[];
}

// SQLite's collations sort "Ärztehaus" after "Z".
const nameCollator = new Intl.Collator('de', { numeric: true });

export function sortByName<Row extends { name: string }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => nameCollator.compare(first.name, second.name));
}

export async function listPropertySummaries(
  reader: Reader,
  monthStart: string,
): Promise<PropertySummary[]> {
  const rows = await reader.getAll<PropertySummary>(
    `SELECT properties.id, properties.name, addressText, count(area.id) AS areaCount,
            count(*) FILTER (WHERE hasPoints) AS inspectableCount,
            count(*) FILTER (WHERE hasPoints AND NOT isInspected) AS dueCount
     FROM properties LEFT JOIN (
       SELECT id, propertyId,
              EXISTS (SELECT 1 FROM points WHERE areaId = areas.id AND active = 1) AS hasPoints,
              EXISTS (SELECT 1 FROM inspections WHERE areaId = areas.id AND status = 'completed'
                      AND completedAt >= ?) AS isInspected
       FROM areas WHERE active = 1
     ) AS area ON area.propertyId = properties.id
     WHERE properties.active = 1 GROUP BY properties.id`,
    [monthStart],
  );
  return sortByName(rows);
}

/** Returns null for a deleted property, and for one that the member may no longer see. */
export async function getPropertyDetail(
  reader: Reader,
  propertyId: string,
): Promise<PropertyDetail | null> {
  const property = await reader.getFirst<Property>(
    'SELECT * FROM properties WHERE id = ? AND active = 1',
    [propertyId],
  );
  if (!property) return null;
  const recipients = await reader.getAll<Recipient>(
    'SELECT * FROM recipients WHERE propertyId = ? ORDER BY email',
    [propertyId],
  );
  return { ...property, recipients };
}

export function listCompletedInspections(
  reader: Reader,
  propertyId: string,
): Promise<LocalInspection[]> {
  return reader.getAll("SELECT * FROM inspections WHERE propertyId = ? AND status = 'completed'", [
    propertyId,
  ]);
}

export async function listTemplates(reader: Reader): Promise<Template[]> {
  return sortByName(await reader.getAll<Template>('SELECT * FROM templates'));
}

export function getTemplate(reader: Reader, templateId: string): Promise<Template | null> {
  return reader.getFirst('SELECT * FROM templates WHERE id = ?', [templateId]);
}
