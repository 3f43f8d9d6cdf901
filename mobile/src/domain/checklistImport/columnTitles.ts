import { getLabelKey } from '../checklists';

export type ColumnName = 'area' | 'point' | 'kind';

/** Header titles as keys (see `toKey`), in order of preference. */
const COLUMN_TITLES: Record<ColumnName, string[]> = {
  area: splitWords(`area bereich areas bereiche areaname bereichsname reinigungsbereich
    room raum rooms raeume roomname raumname raumbezeichnung`),
  point: splitWords(`point pruefpunkt inspectionpoint points pruefpunkte inspectionpoints prufpunkt
    checkpoint kontrollpunkt kontrollpunkte pruefkriterium checklistitem punkt kriterium item`),
  kind: splitWords(`kind art areakind areatype bereichsart bereichstyp raumart raumtyp roomtype
    type typ kategorie category`),
};

function splitWords(text: string): string[] {
  return text.split(/\s+/);
}

function toKey(text: string): string {
  return getLabelKey(text)
    .replaceAll('ä', 'ae')
    .replaceAll('ö', 'oe')
    .replaceAll('ü', 'ue')
    .replace(/[^a-z0-9]/g, '');
}

/** A title may continue with a remark or a translation: "Art (optional)", "Bereich / Area". */
const TITLE_SUFFIX = /[(/|[].*/;
/** "Area (m²)" is a floor size. */
const UNIT_SUFFIX = /\b(m²|m2|qm|sqm|sq)/i;
const MAX_TITLE_LENGTH = 60;

interface TitleMatch {
  column: ColumnName;
  /** Lower is better. */
  rank: number;
}

const TITLE_MATCHES = new Map(
  (['area', 'point', 'kind'] as const).flatMap((column) =>
    COLUMN_TITLES[column].map((key, rank): [string, TitleMatch] => [key, { column, rank }]),
  ),
);

export function matchColumnTitle(text: string): TitleMatch | undefined {
  if (text.length > MAX_TITLE_LENGTH || UNIT_SUFFIX.test(text)) return undefined;
  return TITLE_MATCHES.get(toKey(text.replace(TITLE_SUFFIX, '')));
}
