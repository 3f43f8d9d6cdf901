import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../../test/renderUi';
import { Text } from './Text';

test('mounts its children again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  renderUi(<FailingScreen />);

  shouldThrow = false;
  fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
