/** Texts of about 60 characters, for the screens that are used on site. */
export const LONG_PROPERTY_NAME = 'Verwaltungsgebäude der Hanseatischen Versicherungsgesellschaft';
export const LONG_AREA_NAME = 'Barrierefreie Besuchertoilette im 2. Obergeschoss, Westflügel';
export const LONG_POINT_LABEL = 'Desinfektionsmittelspender aufgefüllt und frei von Rückständen';

export const POINT_LABELS = [
  LONG_POINT_LABEL,
  'Armaturen kalkfrei',
  'Spiegel streifenfrei',
  'Abfallbehälter geleert',
];
