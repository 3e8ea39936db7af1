// In a browser the library's stack neither slides nor swipes, yet it animates, measures and restyles
// every screen at each step. This one has the same router, and only covers and uncovers.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import unionBy from 'lodash/unionBy.js';
import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { Provider, useStore } from 'react-redux';
import Covered from '../Control/Covered';

// Only the screen on top follows the store. The others catch up as they are uncovered.
function Scene({ routeKey, navigation, covered, children }) {
  const store = useStore();
  const catchUp = useRef(null);
  const [whileOnTop] = useState(() => ({
    ...store,
    subscribe(listener) {
      catchUp.current = listener;
      return store.subscribe(() => {
        const { routes, index } = navigation.getState();
        if (routes[index].key === routeKey) listener();
      });
    },
  }));
  useLayoutEffect(() => {
    if (!covered) catchUp.current?.();
  }, [covered]);
  return (
    <div aria-hidden={covered}>
      <Provider store={whileOnTop}>
        <Covered value={covered}>{children}</Covered>
      </Provider>
    </div>
  );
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
        <Scene
          key={key}
          routeKey={key}
          navigation={navigation}
          covered={index !== state.index}
        >
          {screen}
        </Scene>
      ))}
    </div>,
  );
}

export default createNavigatorFactory(StackNavigator);
