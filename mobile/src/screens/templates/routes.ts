import { NewTemplateScreen, TemplateScreen } from './TemplateScreens';
import { TemplatesScreen } from './TemplatesScreen';

export type TemplateRoutes = {
  Templates: undefined;
  Template: { templateId: string };
  /** `sourceId` names a built-in template to start from. */
  NewTemplate: { sourceId?: string };
};

export const templateScreens = {
  Templates: TemplatesScreen,
  Template: TemplateScreen,
  NewTemplate: NewTemplateScreen,
};
