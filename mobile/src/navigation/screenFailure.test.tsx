import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render';

function MockFailingScreen() {
  throw new Error('render failed');
}

jest.mock('../screens/team/TeamScreen', () => ({ TeamScreen: MockFailingScreen }));
jest.mock('../screens/reports/ReportsScreen', () => ({ ReportsScreen: MockFailingScreen }));

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a screen that fails to render leads back to the previous one', async () => {
  await renderApp({ route: 'More' });
  fireEvent.press(screen.getByText('Team'));

  fireEvent.press(await screen.findByText('Back'));

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test('a tab that fails to render leaves the other tabs usable', async () => {
  await renderApp({ route: 'Reports' });
  await screen.findByText('Something went wrong');

  fireEvent.press(screen.getByLabelText('More'));

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
});
