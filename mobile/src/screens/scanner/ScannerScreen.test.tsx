import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { renderApp } from '../../../../test/render';
import { FLOOR, pressButton } from '../../../../test/server/checklistFixture';
import {
  buildArea,
  buildForeman,
  buildPoint,
  buildProperty,
  buildTask,
} from '../../../../test/server/rows';

const AREA_ID = '0b1f6c1e-52a7-4c58-9d1e-3f2a8b7c6d5e';
const LABEL = `reinblick://area/${AREA_ID}`;
const ROWS = {
  properties: [buildProperty()],
  areas: [buildArea({ id: AREA_ID })],
  points: [buildPoint({ areaId: AREA_ID })],
};

async function renderScanner(options = {}) {
  const app = await renderApp({ rows: ROWS, ...options });
  await screen.findAllByText(/Hansa Tower/);
  await pressButton(/^Scan/);
  return app;
}

const scan = async (text) => fireEventAsync(await screen.findByTestId('scanner'), 'scan', text);

it("opens the area's inspection once, offline", async () => {
  const { server, adapters } = await renderScanner();
  server.isReachable = false;
  const scanner = await screen.findByTestId('scanner');

  fireEvent(scanner, 'scan', LABEL);
  fireEvent(scanner, 'scan', LABEL);

  expect(await screen.findByText(FLOOR)).toBeOnTheScreen();
  expect(adapters.haptics.play).toHaveBeenCalledTimes(1);
});

it("opens a foreman's tasks of that area", async () => {
  const tasks = [
    buildTask({ areaId: AREA_ID }),
    buildTask({ id: 'task-2', pointLabel: 'Steps swept' }),
  ];
  await renderScanner({ member: buildForeman(), rows: { tasks } });

  await scan(LABEL);

  expect(await screen.findByText(FLOOR)).toBeOnTheScreen();
  expect(screen.queryByText('Steps swept')).not.toBeOnTheScreen();
});

it.each([
  ['https://example.com', /not a Reinblick door label/],
  [LABEL.replace('0b1f', 'ffff'), /area was deleted, is not assigned to you/],
])('explains the code %s and keeps scanning', async (text, expectedMessage) => {
  await renderScanner();

  await scan(text);
  await screen.findByText(expectedMessage);
  await scan(LABEL);

  expect(await screen.findByText(FLOOR)).toBeOnTheScreen();
});

it('links to the settings when the camera is blocked', async () => {
  const { adapters } = await renderScanner({
    prepare: ({ adapters }) => adapters.camera.requestPermission.mockResolvedValue('blocked'),
  });

  await pressButton('Open settings');

  expect(adapters.camera.openSettings).toHaveBeenCalled();
});

it('starts scanning without a second request after a grant in the settings', async () => {
  const { adapters } = await renderScanner({
    prepare: ({ adapters }) => adapters.camera.requestPermission.mockResolvedValue('blocked'),
  });
  await screen.findByText('Open settings');
  adapters.camera.hasPermission.mockResolvedValue(true);

  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;
  await act(() => handleStateChange('active'));

  expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
  expect(adapters.camera.requestPermission).toHaveBeenCalledTimes(1);
});

it('asks again after a denial', async () => {
  await renderScanner({
    prepare: ({ adapters }) => adapters.camera.requestPermission.mockResolvedValueOnce('denied'),
  });

  await pressButton('Allow camera');

  expect(await screen.findByTestId('scanner')).toBeOnTheScreen();
});

it('opens a door label that starts the app as a link', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(LABEL);

  await renderApp({ rows: ROWS });

  expect(await screen.findByText(FLOOR)).toBeOnTheScreen();
});
