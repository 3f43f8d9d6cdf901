import { InsightsScreen } from './InsightsScreen';

export type InsightsRoutes = {
  Insights: undefined;
};

export const insightsScreens = { Insights: InsightsScreen };
