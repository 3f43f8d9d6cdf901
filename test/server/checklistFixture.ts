import { fireEventAsync, screen } from '@testing-library/react-native';

import { createSqlJsDatabases } from '../fakes/sqlJsDatabases';
import { renderApp } from '../render';
import type { Rows } from './memoryServer';
import { buildArea, buildInspection, buildPoint, buildProperty, buildRating } from './rows';

export const FLOOR = 'Floor clean and dry';
export const TAPS = 'Taps free of limescale';
export const BINS = 'Bins emptied';

const POINTS = [FLOOR, TAPS, BINS].map((label, index) =>
  buildPoint({ id: `point-${index + 1}`, label, sortIndex: index }),
);

/** `area-1` with its three points, and `rows`. */
export function buildChecklistRows(rows: Rows = {}): Rows {
  return { properties: [buildProperty()], areas: [buildArea()], points: POINTS, ...rows };
}

/** An inspection of `area-1`. Entry `n` of `ratings` overrides the rating of point n + 1. */
export function buildInspectionRows(ratings: object[], overrides: object = {}) {
  const checklist = POINTS.map(({ id, label }) => ({ pointId: id, label }));
  const inspection = buildInspection({ checklist, ...overrides });
  return {
    inspections: [inspection],
    ratings: ratings.map((rating, index) =>
      buildRating({
        id: `${inspection.id}-rating-${index + 1}`,
        inspectionId: inspection.id,
        pointId: `point-${index + 1}`,
        ...rating,
      }),
    ),
  };
}

/** Opens the inspection screen of `area-1`. */
export async function renderChecklist(rows?: Rows, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    route: 'Inspection',
    params: { areaId: 'area-1' },
    rows: buildChecklistRows(rows),
    ...options,
  });
  await screen.findByText(FLOOR);
  return app;
}

export function findToggle(label: string, result: 'Satisfactory' | 'Deficient', checked?: boolean) {
  return screen.findByRole('radio', { name: `${label}: ${result}`, checked });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Returns database adapters whose writes fail, as on a full disk, after `fillDisk`. */
export function createFillableDisk() {
  const databases = createSqlJsDatabases();
  let isFull = false;
  async function open(name: string) {
    const connection = await databases.open(name);
    const runAsync = connection.runAsync.bind(connection);
    connection.runAsync = (sql, parameters) =>
      isFull ? Promise.reject(new Error('database or disk is full')) : runAsync(sql, parameters);
    return connection;
  }
  return { adapters: { databases: { ...databases, open } }, fillDisk: () => void (isFull = true) };
}
