import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Sheet, useToast } from '.';
import { renderUi } from '../../../test/renderUi';

function ExampleScreen() {
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Notify" onPress={() => showToast({ message: 'Saved' })} />
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet title="Example" onClose={() => setIsOpen(false)} />}
    </>
  );
}

beforeEach(() => {
  renderUi(<ExampleScreen />);
});

test('the backdrop closes an open sheet', () => {
  fireEvent.press(screen.getByText('Open'));

  fireEvent.press(screen.getByLabelText('Close'));

  expect(screen.queryByText('Example')).toBeNull();
});

test('the backdrop ignores a press while the sheet is opening', () => {
  jest.spyOn(BottomSheet.prototype, 'componentDidMount').mockImplementationOnce(() => {});
  fireEvent.press(screen.getByText('Open'));

  fireEvent.press(screen.getByLabelText('Close'));

  expect(screen.getByText('Example')).toBeOnTheScreen();
});

test('opening a sheet hides the current toast', () => {
  fireEvent.press(screen.getByText('Notify'));

  fireEvent.press(screen.getByText('Open'));

  expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
});
