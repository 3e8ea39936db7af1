// The library's drawer, around a single screen. Its own navigator redraws the drawer's thirty wrappers at
// each step of the stack inside; this one does so only when the drawer itself changes.
import { DrawerView } from '@react-navigation/drawer';
import {
  createNavigatorFactory,
  DrawerRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import { createContext, memo, useContext } from 'react';

const Content = createContext();
const Inside = () => useContext(Content);
const renderInside = () => <Inside />;

const Frame = memo(
  ({ descriptor, ...view }) => (
    <DrawerView
      {...view}
      defaultStatus="closed"
      descriptors={{
        [descriptor.route.key]: { ...descriptor, render: renderInside },
      }}
    />
  ),
  (before, next) =>
    before.drawerContent === next.drawerContent &&
    before.state.key === next.state.key &&
    isEqual(before.state.history, next.state.history) &&
    isEqual(before.descriptor.options, next.descriptor.options),
);

function DrawerNavigator({ drawerContent, ...props }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(
    DrawerRouter,
    props,
  );
  const descriptor = descriptors[state.routes[0].key];
  return render(
    <Content value={descriptor.render()}>
      <Frame {...{ state, descriptor, navigation, drawerContent }} />
    </Content>,
  );
}

export default createNavigatorFactory(DrawerNavigator);
