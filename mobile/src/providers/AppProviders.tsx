import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';

import type { Adapters } from '../adapters/types';
import { useSession } from '../hooks/useSession';
import { getDeviceLanguage, i18n } from '../i18n/instance';
import { AdaptersContext } from './AdaptersProvider';
import { IncomingLinkProvider } from './IncomingLinkProvider';
import { SessionProvider } from './SessionProvider';
import { UiProvider } from './UiProvider';

/** Applies the language chosen on this phone, or else the member's, or else the device's. */
function LanguageSelector(): null {
  const language = useSession(
    ({ settings, session }) => settings.language ?? session?.member.locale,
  );
  useLayoutEffect(() => {
    void i18n.changeLanguage(language ?? getDeviceLanguage());
  }, [language]);
  return null;
}

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AppProviders({ adapters, children }: AppProvidersProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <IncomingLinkProvider>
        <SessionProvider>
          <LanguageSelector />
          <UiProvider>{children}</UiProvider>
        </SessionProvider>
      </IncomingLinkProvider>
    </AdaptersContext>
  );
}
