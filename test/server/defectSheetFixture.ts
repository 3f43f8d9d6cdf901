import { fireEvent, screen } from '@testing-library/react-native';

import { findToggle, FLOOR, pressButton, renderChecklist } from './checklistFixture';

/** Opens the defect sheet of the first point of `area-1`. */
export async function renderSheet(...options: Parameters<typeof renderChecklist>) {
  const app = await renderChecklist(...options);
  fireEvent.press(await findToggle(FLOOR, 'Deficient'));
  await screen.findByLabelText('Note');
  return app;
}

export async function addPhoto(number: number): Promise<void> {
  await pressButton(/^Add photo/);
  await screen.findByLabelText(`Remove photo ${number}`);
}

export function typeNote(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}
