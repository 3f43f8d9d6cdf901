import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import { buildArea, buildProperty } from '../../../../test/server/rows';
import type { PropertyInsights, RecurringDefect } from '../../api/insights';

const TAPS: RecurringDefect = {
  pointId: 'point-1',
  pointLabel: 'Taps free of limescale',
  areaName: 'Restroom',
  deficientCount: 2,
  results: (['deficient', 'ok', 'deficient'] as const).map((result, index) => ({
    inspectionId: `inspection-${index}`,
    completedAt: `2026-${12 - index}-09T09:00:00Z`,
    result,
    note: result === 'ok' ? null : `Note ${index}`,
    photoKeys: result === 'ok' ? [] : [`photo-${index}`],
    photoMarks: {},
  })),
};

async function openRecurringDefects(recurringDefects: RecurringDefect[]) {
  const insights: PropertyInsights = {
    trend: { points: [{ month: '2026-12', rate: 92.5 }], change: 2.7 },
    targetRate: 95,
    recurringDefects,
  };
  await renderApp({
    rows: { properties: [buildProperty()], areas: [buildArea()] },
    route: 'Property',
    params: { propertyId: 'property-1' },
    prepare: ({ server }) =>
      server.setHandler('GET /properties/property-1/insights', () => insights),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Recurring' }));
}

test('a recurring defect says how often it was found', async () => {
  await openRecurringDefects([TAPS]);

  expect(await screen.findByText('2 of the last 3 inspections')).toBeOnTheScreen();
});

test("an earlier finding opens its photo with that day's note", async () => {
  await openRecurringDefects([TAPS]);

  fireEvent.press(await screen.findByRole('button', { name: '9 Oct: deficient' }));

  expect(await screen.findByText('Note 2')).toBeOnTheScreen();
});

test('a property without recurring defects still shows its trend and target', async () => {
  await openRecurringDefects([]);

  expect(await screen.findByText('No recurring defects')).toBeOnTheScreen();
  expect(screen.getByText('+2.7 points')).toBeOnTheScreen();
  expect(screen.getByText('Target 95.0%')).toBeOnTheScreen();
});
