import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../../test/renderUi';
import { Button } from './Button';

test('ignores a second press until the first one has settled', async () => {
  let resolvePress;
  const onPress = jest.fn(() => new Promise((resolve) => (resolvePress = resolve)));
  renderUi(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  await act(async () => resolvePress());
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
