import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/components/App';
import { startApp } from './src/services/app';

const store = startApp();

registerRootComponent(() => createElement(App, { store }));
