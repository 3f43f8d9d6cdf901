import {
  createContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Linking } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';

interface IncomingLink {
  url: string | null;
  setUrl: (url: string | null) => void;
}

const IncomingLinkContext = createContext<IncomingLink | null>(null);

/** Keeps the link that opened the app until a screen handles it, which may be after sign-in. */
export function IncomingLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    void Linking.getInitialURL().then((initialUrl) => initialUrl && setUrl(initialUrl));
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);

  return <IncomingLinkContext value={{ url, setUrl }}>{children}</IncomingLinkContext>;
}

/**
 * Calls `onLink` once for each incoming link for which `parse` returns a value. `reopenLink`
 * delivers the same link again, to the handlers that are mounted by then.
 */
export function useIncomingLink(
  parse: (url: string) => string | null,
  onLink: (value: string, reopenLink: () => void) => void,
): void {
  const { url, setUrl } = useRequiredContext(IncomingLinkContext, 'IncomingLinkProvider');
  const handleLink = useEffectEvent(onLink);
  const value = url === null ? null : parse(url);

  useEffect(() => {
    if (value === null) return;
    setUrl(null);
    handleLink(value, () => setUrl(url));
  }, [setUrl, url, value]);
}
