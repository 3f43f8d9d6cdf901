import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneAdapters } from './src/adapters/phoneAdapters';
import { App } from './src/App';
import { getApiUrl } from './src/config/apiUrl';

const adapters = createPhoneAdapters(getApiUrl());

registerRootComponent(() => createElement(App, { adapters }));
