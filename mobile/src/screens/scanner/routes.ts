import { DoorLabelScreen } from './DoorLabelScreen';
import { ScannerScreen } from './ScannerScreen';

export type ScannerRoutes = {
  Scanner: undefined;
  DoorLabel: { areaId: string };
};

export const scannerScreens = { Scanner: ScannerScreen, DoorLabel: DoorLabelScreen };
