import { InspectionCompletedScreen } from './InspectionCompletedScreen';
import { InspectionDetailScreen } from './InspectionDetailScreen';
import { InspectionScreen } from './InspectionScreen';
import { SignatureScreen } from './SignatureScreen';

export type InspectionRoutes = {
  /** `defectPointId` opens the defect sheet of that point. */
  Inspection: { areaId: string; defectPointId?: string };
  Signature: { inspectionId: string };
  InspectionCompleted: { inspectionId: string };
  InspectionDetail: { inspectionId: string };
};

export const inspectionScreens = {
  Inspection: InspectionScreen,
  Signature: SignatureScreen,
  InspectionCompleted: InspectionCompletedScreen,
  InspectionDetail: InspectionDetailScreen,
};
