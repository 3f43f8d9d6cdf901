import { ReportPreviewScreen } from './ReportPreviewScreen';

export type ReportRoutes = {
  ReportPreview: undefined;
};

export const reportScreens = { ReportPreview: ReportPreviewScreen };
