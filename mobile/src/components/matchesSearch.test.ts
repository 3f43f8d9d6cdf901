import { matchesSearch } from './matchesSearch';

test.each(['', 'muller', 'STRASSE', ' hafen  müller '])('matches "%s"', (search) => {
  expect(matchesSearch(search, 'Müller GmbH', null, 'Hafenstraße 12')).toBe(true);
});

test('requires every word', () => {
  expect(matchesSearch('müller berlin', 'Müller GmbH')).toBe(false);
});
