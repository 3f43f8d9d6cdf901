import { getNoteSuggestions, includesSuggestion, toggleSuggestion } from './noteSuggestions';

it('lists recent notes before common defects and drops duplicates', () => {
  const suggestions = getNoteSuggestions(['Left tap', 'limescale'], ['Limescale', 'Dust']);

  expect(suggestions).toEqual(['Left tap', 'limescale', 'Dust']);
});

it('does not match a suggestion inside typed text', () => {
  expect(includesSuggestion('Dusty sill', 'Dust')).toBe(false);
});

it.each([
  ['', 'Dust', 'Dust'],
  ['Dusty sill ', 'Dust', 'Dusty sill, Dust'],
  ['Sill,', 'Dust', 'Sill, Dust'],
  ['Dust', 'Dust', ''],
  ['Dust, Streaks', 'Dust', 'Streaks'],
  ['Sill, Dust, Streaks', 'Dust', 'Sill, Streaks'],
  ['Sill, Dust, Streaks', 'Dust, Streaks', 'Sill'],
])('toggles in %j the suggestion %j to %j', (note, suggestion, expected) => {
  expect(toggleSuggestion(note, suggestion)).toBe(expected);
});
