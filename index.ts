// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { readAppConfig } from './src/config/appConfig';
import { createExpoServices } from './src/services/expo/expoServices';

const services = createExpoServices(readAppConfig());

registerRootComponent(() => createElement(App, { services }));
