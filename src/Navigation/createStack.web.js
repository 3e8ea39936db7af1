// In a browser the library's stack neither slides nor swipes, yet it animates, measures and restyles
// every screen at each step. This one has the same router, and only covers and uncovers.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import unionBy from 'lodash/unionBy.js';
import { useDeferredValue, useState } from 'react';
import { Provider, useStore } from 'react-redux';

// A screen that was closed no longer follows the store, though it may still be mounted.
function Scene({ routeKey, navigation, children }) {
  const store = useStore();
  const [whileOpen] = useState(() => {
    const isOpen = () =>
      navigation.getState().routes.some(({ key }) => key === routeKey);
    return {
      ...store,
      subscribe: listener => store.subscribe(() => isOpen() && listener()),
    };
  });
  return <Provider store={whileOpen}>{children}</Provider>;
}

function StackNavigator(props) {
  const { state, navigation, descriptors, render } = useNavigationBuilder(
    StackRouter,
    props,
  );
  const open = state.routes.map(({ key }) => ({
    key,
    screen: descriptors[key].render(),
  }));
  // A closed screen is only covered at first, and taken down after the frame that shows the next.
  const mounted = unionBy(open, useDeferredValue(open), 'key');
  return render(
    <div className="stack">
      {mounted.map(({ key, screen }, index) => (
        <div key={key} aria-hidden={index !== state.index}>
          <Scene routeKey={key} navigation={navigation}>
            {screen}
          </Scene>
        </div>
      ))}
    </div>,
  );
}

export default createNavigatorFactory(StackNavigator);
