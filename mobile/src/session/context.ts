import { createContext } from 'react';

import type { ApiClient } from '../api/client';
import type { SessionStore } from './sessionStore';

export const SessionContext = createContext<SessionStore | null>(null);

export const ApiClientContext = createContext<ApiClient | null>(null);
