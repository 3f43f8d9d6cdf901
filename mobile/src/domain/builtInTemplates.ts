import type { AreaKind, Locale, Template } from '../api/types';

type Translations = Record<Locale, string>;

const TEMPLATES: { kind: AreaKind; name: Translations; items: Translations[] }[] = [
  {
    kind: 'office',
    name: { de: 'Büro', en: 'Office' },
    items: [
      { de: 'Boden sauber und fleckenfrei', en: 'Floor clean and free of stains' },
      { de: 'Schreibtische staubfrei', en: 'Desks free of dust' },
      { de: 'Stühle und Polster sauber', en: 'Chairs and upholstery clean' },
      { de: 'Papierkörbe geleert', en: 'Bins emptied' },
      { de: 'Türen und Griffe sauber', en: 'Doors and handles clean' },
      { de: 'Lichtschalter sauber', en: 'Light switches clean' },
      { de: 'Fensterbänke staubfrei', en: 'Window sills free of dust' },
      { de: 'Heizkörper staubfrei', en: 'Radiators free of dust' },
      { de: 'Decken und Ecken ohne Spinnweben', en: 'Ceilings and corners free of cobwebs' },
      { de: 'Glas und Schränke ohne Griffspuren', en: 'Glass and cabinets free of finger marks' },
    ],
  },
  {
    kind: 'restroom',
    name: { de: 'Sanitärraum', en: 'Restroom' },
    items: [
      { de: 'WC-Becken und Sitze sauber', en: 'Toilets and seats clean' },
      { de: 'Urinale sauber', en: 'Urinals clean' },
      { de: 'Waschbecken sauber', en: 'Basins clean' },
      { de: 'Armaturen kalkfrei', en: 'Taps free of limescale' },
      { de: 'Spiegel streifenfrei', en: 'Mirrors free of streaks' },
      { de: 'Fliesen ohne Spritzer', en: 'Tiles free of splashes' },
      { de: 'Boden sauber und trocken', en: 'Floor clean and dry' },
      { de: 'Seifenspender gefüllt', en: 'Soap dispensers filled' },
      { de: 'Toilettenpapier und Handtücher aufgefüllt', en: 'Toilet paper and towels stocked' },
      { de: 'Abfallbehälter geleert', en: 'Bins emptied' },
      { de: 'Raum geruchsfrei', en: 'Room free of odour' },
    ],
  },
  {
    kind: 'stairwell',
    name: { de: 'Treppenhaus', en: 'Stairwell' },
    items: [
      { de: 'Stufen sauber', en: 'Steps clean' },
      { de: 'Podeste und Ecken sauber', en: 'Landings and corners clean' },
      { de: 'Handläufe und Geländer sauber', en: 'Handrails and banisters clean' },
      { de: 'Fensterbänke staubfrei', en: 'Window sills free of dust' },
      { de: 'Lichtschalter sauber', en: 'Light switches clean' },
      { de: 'Briefkästen ohne Griffspuren', en: 'Letterboxes free of finger marks' },
      { de: 'Eingangstür sauber und streifenfrei', en: 'Entrance door clean and free of streaks' },
      { de: 'Aufzugskabine sauber', en: 'Lift car clean' },
      { de: 'Leuchten ohne Staub und Spinnweben', en: 'Lamps free of dust and cobwebs' },
    ],
  },
  {
    kind: 'kitchen',
    name: { de: 'Küche', en: 'Kitchen' },
    items: [
      { de: 'Arbeitsfläche sauber', en: 'Worktop clean' },
      { de: 'Spüle und Armatur kalkfrei', en: 'Sink and tap free of limescale' },
      { de: 'Schrankfronten ohne Griffspuren', en: 'Cabinet fronts free of finger marks' },
      { de: 'Mikrowelle innen und außen sauber', en: 'Microwave clean inside and out' },
      { de: 'Kühlschrank sauber', en: 'Fridge clean' },
      { de: 'Kaffeemaschine sauber', en: 'Coffee machine clean' },
      { de: 'Tische sauber', en: 'Tables clean' },
      { de: 'Abfallbehälter geleert', en: 'Bins emptied' },
      { de: 'Boden sauber und trocken', en: 'Floor clean and dry' },
    ],
  },
];

/** A built-in template's id is its kind. */
export function getBuiltInTemplates(language: Locale): Template[] {
  return TEMPLATES.map(({ kind, name, items }) => ({
    id: kind,
    name: name[language],
    kind,
    items: items.map((item) => item[language]),
  }));
}
