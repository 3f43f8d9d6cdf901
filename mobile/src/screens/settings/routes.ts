import { HolidaysScreen } from './HolidaysScreen';
import { SettingsScreen } from './SettingsScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Holidays: undefined;
  Subscription: undefined;
};

export const settingsScreens = {
  Settings: SettingsScreen,
  Holidays: HolidaysScreen,
  Subscription: SubscriptionScreen,
};
