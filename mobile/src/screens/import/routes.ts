import { ImportScreen } from './ImportScreen';

export type ImportRoutes = {
  Import: { propertyId: string };
};

export const importScreens = { Import: ImportScreen };
