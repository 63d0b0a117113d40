import { registerRootComponent } from 'expo';

import { App } from './src/App';

// Under a debugger or a test driver, Chromium parses the whole bundle again if the app starts from its top level.
queueMicrotask(() => registerRootComponent(App));
