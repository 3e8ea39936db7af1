import uuid from 'react-native-uuid';
import { claimStorage, defaultServer } from './host';
import * as files from './files';
import { watchForeground, watchNetwork } from './signals';
import { openStorage } from './storage';

// Everything that the controllers ask of a phone or a browser. They are handed
// this object, so that tests can run them in Node with another.
export default {
  openStorage,
  claimStorage,
  now: () => Date.now(),
  uptime: () => global.performance.now(),
  newId: () => uuid.v4(),
  defaultServer,
  watchNetwork,
  watchForeground,
  files,
};
