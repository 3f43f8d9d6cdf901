import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render';
import {
  BINS,
  buildChecklistRows,
  buildInspectionRows,
  createFillableDisk,
  findToggle,
  FLOOR,
  pressButton,
  renderChecklist,
  TAPS,
} from '../../../../test/server/checklistFixture';
import { buildCompany, buildMember, buildTask, NOW } from '../../../../test/server/rows';
import { RatingToggle } from './RatingToggle';

jest.mock('./RatingToggle', () => {
  const actual = jest.requireActual('./RatingToggle');
  return { ...actual, RatingToggle: jest.fn(actual.RatingToggle) };
});

const DEFECT = { result: 'deficient', note: 'Puddle', photoKeys: ['photo-1'] };

async function rateOk(label) {
  fireEvent.press(await findToggle(label, 'Satisfactory'));
  await findToggle(label, 'Satisfactory', true);
}

describe('rating', () => {
  it('stores a rating with one tap and shows it as not synced', async () => {
    const { adapters } = await renderChecklist();

    await rateOk(TAPS);

    expect(screen.getByRole('progressbar', { name: '1 of 3 points rated' })).toBeOnTheScreen();
    expect(screen.getByText('Not synced')).toBeOnTheScreen();
    expect(adapters.haptics.play).toHaveBeenCalledWith('selection');
  });

  it('starts one inspection for two taps in quick succession', async () => {
    const { server } = await renderChecklist();
    const toggles = [
      await findToggle(FLOOR, 'Satisfactory'),
      await findToggle(TAPS, 'Satisfactory'),
    ];

    toggles.forEach((toggle) => fireEvent.press(toggle));

    await waitFor(() => expect(server.changes).toHaveLength(3));
    expect(server.changes.map(({ type }) => type)).toEqual([
      'startInspection',
      'ratePoint',
      'ratePoint',
    ]);
  });

  it('renders only the rated row again', async () => {
    await renderChecklist();
    RatingToggle.mockClear();

    await rateOk(TAPS);

    expect(RatingToggle.mock.calls.map(([props]) => props.pointLabel)).toEqual([TAPS, TAPS]);
  });

  it('leaves no inspection behind when nothing is rated', async () => {
    const { server } = await renderChecklist();

    await pressButton('Back');

    expect(await screen.findByText('Not inspected yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Continue/)).not.toBeOnTheScreen();
    expect(server.changes).toEqual([]);
  });

  it('shows a failed write and leaves the point unrated', async () => {
    const disk = createFillableDisk();
    await renderChecklist({}, { adapters: disk.adapters });
    disk.fillDisk();

    fireEvent.press(await findToggle(TAPS, 'Satisfactory'));

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(await findToggle(TAPS, 'Satisfactory')).not.toBeChecked();
  });

  it('keeps a defect when its replacement is declined', async () => {
    await renderChecklist(buildInspectionRows([DEFECT]));

    fireEvent.press(await findToggle(FLOOR, 'Satisfactory'));
    await pressButton('Keep defect');

    expect(await findToggle(FLOOR, 'Deficient')).toBeChecked();
    expect(screen.getByText('Puddle')).toBeOnTheScreen();
  });

  it('replaces a defect after confirmation', async () => {
    await renderChecklist(buildInspectionRows([DEFECT]));

    fireEvent.press(await findToggle(FLOOR, 'Satisfactory'));
    await pressButton('Delete defect');

    await findToggle(FLOOR, 'Satisfactory', true);
    expect(screen.queryByText('Puddle')).not.toBeOnTheScreen();
  });

  it('rates nothing after the trial has ended', async () => {
    await renderChecklist({}, { company: buildCompany({ status: 'expired' }) });

    fireEvent.press(await findToggle(FLOOR, 'Satisfactory'));
    await pressButton('Back');

    expect(await findToggle(FLOOR, 'Satisfactory')).not.toBeChecked();
  });
});

describe('menu', () => {
  it('undoes only the ratings of "Rate the rest satisfactory"', async () => {
    await renderChecklist(buildInspectionRows([DEFECT]));
    await pressButton('More actions');
    await pressButton('Rate the rest satisfactory');
    await findToggle(BINS, 'Satisfactory', true);

    await pressButton('Undo');

    await findToggle(BINS, 'Satisfactory', false);
    expect(await findToggle(FLOOR, 'Deficient')).toBeChecked();
  });

  it('returns to an unstarted checklist when the first action is undone', async () => {
    await renderChecklist();
    await pressButton('More actions');
    await pressButton('Rate the rest satisfactory');
    await findToggle(BINS, 'Satisfactory', true);

    await pressButton('Undo');

    await findToggle(BINS, 'Satisfactory', false);
    expect(screen.queryByText('Not synced')).not.toBeOnTheScreen();
  });

  it('discards the inspection after confirmation', async () => {
    const { server } = await renderChecklist(buildInspectionRows([{}]));
    await pressButton('More actions');

    await pressButton('Discard inspection');
    await screen.findByText('Discard this inspection?');
    await pressButton('Discard inspection');

    await waitFor(() => expect(server.changes).toMatchObject([{ type: 'discardInspection' }]));
  });

  it("does not offer a site manager to discard a colleague's inspection", async () => {
    const rows = buildInspectionRows([{}], {
      inspectorId: 'member-2',
      inspectorName: 'Tom Keller',
    });
    await renderChecklist(rows, { member: buildMember({ role: 'siteManager' }) });

    await pressButton('More actions');

    await screen.findByText('Rate the rest satisfactory');
    expect(screen.queryByText('Discard inspection')).not.toBeOnTheScreen();
  });
});

describe('previous defects', () => {
  const lastInspection = buildInspectionRows([DEFECT, {}, {}], {
    status: 'completed',
    completedAt: NOW,
  });

  it("opens the last inspection's defect with one tap", async () => {
    await renderChecklist(lastInspection);

    await pressButton(`${FLOOR}: Deficient last time`);

    expect(await screen.findByText(/Found on 13 Jan 2027\sPuddle/)).toBeOnTheScreen();
  });

  it('prefers a task that is still open', async () => {
    await renderChecklist({ ...lastInspection, tasks: [buildTask({ status: 'returned' })] });

    await pressButton(`${FLOOR}: Task still open`);

    expect(await screen.findByText('Puddle under the basin')).toBeOnTheScreen();
  });
});

describe('another phone', () => {
  it('adds its ratings to the open checklist', async () => {
    const { deliverRows } = await renderChecklist();

    await deliverRows(
      buildInspectionRows([{}], { inspectorId: 'member-2', inspectorName: 'Tom Keller' }),
    );

    await findToggle(FLOOR, 'Satisfactory', true);
    expect(screen.getByText('Hansa Tower · started by Tom Keller')).toBeOnTheScreen();
  });

  it('completes the open inspection', async () => {
    const { deliverRows } = await renderChecklist(buildInspectionRows([{}]));

    await deliverRows(buildInspectionRows([{}, {}, {}], { status: 'completed', completedAt: NOW }));

    expect(await screen.findByText('Completed on another phone')).toBeOnTheScreen();
  });

  it('discards the open inspection, which can then be started again', async () => {
    const { deliverRows } = await renderChecklist(buildInspectionRows([{}]));

    await deliverRows({ tombstones: [{ entity: 'inspections', rowId: 'inspection-1' }] });
    await screen.findByText('Discarded on another phone');
    await pressButton('Start a new inspection');

    expect(await findToggle(FLOOR, 'Satisfactory')).not.toBeChecked();
  });
});

it.each([
  ['an unknown area', { areas: [] }, 'Area not available'],
  ['an area without points', { points: [] }, 'No checklist yet'],
])('explains %s', async (_name, rows, expectedTitle) => {
  await renderApp({
    route: 'Inspection',
    params: { areaId: 'area-1' },
    rows: buildChecklistRows(rows),
  });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
