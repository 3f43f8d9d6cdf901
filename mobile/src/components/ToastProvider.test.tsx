import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button, useToast } from '.';
import { renderUi } from '../../../test/renderUi';

const onUndo = jest.fn();

function ToastTrigger() {
  const showToast = useToast();
  const toast = { message: 'Rated', action: { label: 'Undo', onPress: onUndo } };
  return <Button label="Rate" onPress={() => showToast(toast)} />;
}

beforeEach(() => {
  jest.useFakeTimers();
  renderUi(<ToastTrigger />);
  fireEvent.press(screen.getByText('Rate'));
});

afterEach(() => jest.useRealTimers());

test('runs the action and closes', () => {
  fireEvent.press(screen.getByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Rated')).toBeNull();
});

test('closes by itself', () => {
  act(() => jest.advanceTimersByTime(8000));

  expect(screen.queryByText('Rated')).toBeNull();
});
