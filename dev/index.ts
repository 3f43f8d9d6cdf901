/* eslint-disable @typescript-eslint/no-require-imports -- a static import would load the other platform's modules too */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { Adapters } from '../mobile/src/adapters/types';
import { App } from '../mobile/src/App';

const adapters: Adapters =
  Platform.OS === 'web'
    ? require('./browser/browserAdapters').createBrowserAdapters()
    : require('./expoGoAdapters').createExpoGoAdapters();

registerRootComponent(() => createElement(App, { adapters }));
