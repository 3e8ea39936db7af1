import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left on, NetInfo keeps asking a Google address whether the internet is up.
NetInfo.configure({ reachabilityShouldRun: () => false });

const UNMETERED = ['wifi', 'ethernet'];

// NetInfo also reports changes of signal strength, which are left out here.
export function watchNetwork(listener) {
  let last = {};
  return NetInfo.addEventListener(({ isConnected, type }) => {
    // While the state is unknown, trying the server is the way to find out.
    const online = isConnected !== false;
    const wifi = online && UNMETERED.includes(type);
    if (online !== last.online || wifi !== last.wifi) {
      last = { online, wifi };
      listener(last);
    }
  });
}

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
