import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import { Refusal } from '../../../../test/server/memoryServer';
import type { CompanyInsights } from '../../api/insights';

function buildInsights(month: string, rate: number | null): CompanyInsights {
  return {
    month,
    trend: { points: [{ month, rate }], change: null },
    properties: [
      { propertyId: 'a', name: 'Tower A', rate: 97, change: -1, targetRate: null },
      { propertyId: 'b', name: 'Tower B', rate: 90, change: 2.5, targetRate: 95 },
    ],
    coverage: { month: '2027-01', areaCount: 25, inspectedCount: 17 },
    rework: { taskCount: 10, onTimeCount: 9, onTimeRate: 90 },
  };
}

function renderInsights(getRate: (month: string) => number | null) {
  return renderApp({
    route: 'Insights',
    prepare: ({ server }) =>
      server.setHandler('GET /insights', ({ params }) =>
        buildInsights(String(params.month), getRate(String(params.month))),
      ),
  });
}

test("the screen opens with last month's figures and this month's coverage", async () => {
  await renderInsights(() => 94.4);

  expect(await screen.findByText('Compliance in December')).toBeOnTheScreen();
  expect(screen.getByText('94.4%')).toBeOnTheScreen();
  expect(screen.getByText('9 of 10 tasks in December')).toBeOnTheScreen();
  expect(screen.getByText('17 of 25 areas inspected')).toBeOnTheScreen();
});

test('a new company opens with the current month', async () => {
  await renderInsights((month) => (month === '2027-01' ? 80 : null));

  expect(await screen.findByText('Compliance in January so far')).toBeOnTheScreen();
});

test('properties can be ranked by change', async () => {
  await renderInsights(() => 94.4);

  fireEvent.press(await screen.findByRole('button', { name: 'By change' }));

  expect(screen.getByRole('button', { name: /Tower B/ })).toHaveTextContent(
    /^1Tower B.*\+2\.5 points.*Below target/,
  );
});

test('a company without inspections is told when figures appear', async () => {
  await renderInsights(() => null);

  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  const getRate = jest.fn<number, []>(() => {
    throw new Refusal(503, 'service_unavailable');
  });
  await renderInsights(getRate);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  getRate.mockReturnValue(94.4);
  fireEvent.press(retryButton);

  expect(await screen.findByText('94.4%')).toBeOnTheScreen();
});
