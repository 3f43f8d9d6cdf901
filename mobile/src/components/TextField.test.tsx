import { fireEvent, screen } from '@testing-library/react-native';

import { TextField } from '.';
import { renderUi } from '../../../test/renderUi';

beforeEach(() => {
  renderUi(<TextField label="Note" value="" />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Dust');
});

test('shows typed text before `value` has followed', () => {
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dust');
});

test('a new `value` replaces the typed text', () => {
  screen.rerender(<TextField label="Note" value="Stains" />);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stains');
});
