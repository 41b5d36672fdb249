import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createPreviewRoot } from './browser/previewRoot';
import { createPhoneServices } from './phoneServices';

function createPhoneRoot() {
  const services = createPhoneServices();
  return () => createElement(App, { services });
}

registerRootComponent(Platform.OS === 'web' ? createPreviewRoot() : createPhoneRoot());
