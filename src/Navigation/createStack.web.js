// In a browser the library's stack neither slides nor swipes, yet it animates, measures and restyles
// every screen at each step. This one has the same router, and only covers and uncovers. With the library's,
// saving a call takes about a quarter more processor time, for which its 100 ms have no room.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import unionBy from 'lodash/unionBy.js';
import { useDeferredValue } from 'react';

function StackNavigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(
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
          {screen}
        </div>
      ))}
    </div>,
  );
}

export default createNavigatorFactory(StackNavigator);
