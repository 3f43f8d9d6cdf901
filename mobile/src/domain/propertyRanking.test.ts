import { rankProperties } from './propertyRanking';

const PROPERTIES = [
  { name: 'A', rate: 90, change: null },
  { name: 'B', rate: 95, change: -2 },
  { name: 'C', rate: 90, change: 0 },
  { name: 'D', rate: 80, change: 4 },
].map((values) => ({ ...values, propertyId: values.name, targetRate: null }));

function listRanks(criterion: 'rate' | 'change') {
  return rankProperties(PROPERTIES, criterion).map(({ name, rank }) => `${name}:${rank}`);
}

test('equal rates share a rank', () => {
  expect(listRanks('rate')).toEqual(['B:1', 'A:2', 'C:2', 'D:4']);
});

test('a property without a change follows even a decline, and has no rank', () => {
  expect(listRanks('change')).toEqual(['D:1', 'C:2', 'B:3', 'A:null']);
});
