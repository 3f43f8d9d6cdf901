import { render } from '@testing-library/react-native';

import { i18n } from '../mobile/src/i18n';
import { NavigationRoot } from '../mobile/src/navigation/NavigationRoot';
import { UiProvider } from '../mobile/src/providers/UiProvider';

function Wrapper({ children }) {
  return (
    <UiProvider>
      <NavigationRoot>{children}</NavigationRoot>
    </UiProvider>
  );
}

/** Renders a component that needs the theme and translations, but no session or data. */
export function renderUi(element, { language = 'en' } = {}) {
  i18n.changeLanguage(language);
  return render(element, { wrapper: Wrapper });
}
