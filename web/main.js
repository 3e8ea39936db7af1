import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import '../index';
import { keepForOffline } from '../src/Core/installation';

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// It downloads every screen, so it starts after the first. With no network it fails, and the next start tries again.
window.addEventListener('load', () =>
  keepForOffline('/app/sw.js').catch(() => {}),
);
