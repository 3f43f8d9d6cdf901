import { AreaScreen } from './area/AreaScreen';
import { AreaOrderScreen } from './property/AreaOrderScreen';
import { PropertyScreen } from './property/PropertyScreen';
import { EditPropertyScreen, NewPropertyScreen } from './PropertyFormScreens';
import { PropertySettingsScreen } from './settings/PropertySettingsScreen';

/** The sheet that is open when the settings appear. */
export type PropertySettingsAction = 'addRecipient' | 'chooseForeman';

export type PropertyRoutes = {
  NewProperty: undefined;
  EditProperty: { propertyId: string };
  Property: { propertyId: string };
  PropertySettings: { propertyId: string; action?: PropertySettingsAction };
  AreaOrder: { propertyId: string };
  Area: { areaId: string };
};

export const propertyScreens = {
  NewProperty: NewPropertyScreen,
  EditProperty: EditPropertyScreen,
  Property: PropertyScreen,
  PropertySettings: PropertySettingsScreen,
  AreaOrder: AreaOrderScreen,
  Area: AreaScreen,
};
