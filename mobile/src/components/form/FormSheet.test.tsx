import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { emailAddress, FormSheet, requiredText, useAppForm, validateWith, z } from '..';
import { renderUi } from '../../../../test/renderUi';

const schema = z.object({ name: requiredText(5), email: emailAddress });
const onSubmit = jest.fn();
const onClose = jest.fn();

function ExampleSheet() {
  const form = useAppForm({
    defaultValues: { name: '', email: 'info@müller.de' },
    ...validateWith(schema),
    onSubmit: ({ value }) => onSubmit(value),
  });
  return (
    <FormSheet form={form} title="Example" onClose={onClose}>
      <form.AppField name="name">{(field) => <field.Text label="Name" />}</form.AppField>
      <form.AppField name="email">{(field) => <field.Text label="E-mail" />}</form.AppField>
    </FormSheet>
  );
}

function renderSheet(options = {}) {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderUi(<ExampleSheet />, options);
  // Android calls the listeners, newest first, until one of them returns true.
  const pressBack = () =>
    act(async () => addListener.mock.calls.findLast(([, listener]) => listener()));
  return { pressBack };
}

test.each([
  ['Name', '   ', 'Please fill in this field.'],
  ['Name', 'too long', 'Enter at most 5 characters.'],
  ['E-mail', 'info@firma', 'Enter a valid e-mail address.'],
])('shows the error of %s "%s" at the field', async (label, text, expectedMessage) => {
  renderSheet();

  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('words errors in the current language', async () => {
  renderSheet({ language: 'de' });

  fireEvent.press(screen.getByText('Speichern'));

  expect(await screen.findByText('Bitte füllen Sie dieses Feld aus.')).toBeOnTheScreen();
});

test('submits once the error is corrected', async () => {
  renderSheet();
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Please fill in this field.');

  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Anna'));
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() =>
    expect(onSubmit).toHaveBeenCalledWith({ name: 'Anna', email: 'info@müller.de' }),
  );
});

test('Android Back closes an untouched sheet', async () => {
  const { pressBack } = renderSheet();

  await pressBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('Android Back asks before dropping typed text: %s', async (answer, expectedCloseCount) => {
  const { pressBack } = renderSheet();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Anna');

  await pressBack();
  await act(async () => fireEvent.press(screen.getByText(answer)));

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});
