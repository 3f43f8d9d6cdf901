import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../../../test/render';
import { buildArea, buildPoint, buildProperty } from '../../../test/server/rows';

const AREA_ID = '0b6f1c52-7d3e-4a53-9a52-3d1f4e5a6b7c';

test('a door label link that starts the app opens the inspection of its area', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`reinblick://area/${AREA_ID}`);

  await renderApp({
    rows: {
      properties: [buildProperty()],
      areas: [buildArea({ id: AREA_ID })],
      points: [buildPoint({ areaId: AREA_ID })],
    },
  });

  expect(await screen.findByText('Floor clean and dry')).toBeOnTheScreen();
});
