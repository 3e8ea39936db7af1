import { CommonActions, DrawerActions } from '@react-navigation/native';
import uniq from 'lodash/uniq.js';
import uniqueId from 'lodash/uniqueId.js';
import { firstRouteOf, menuOf } from './routes';

export default function shellOf(role, navigator) {
  const first = firstRouteOf(role);
  const stack = () => navigator.getRootState().routes[0].state;

  // A menu entry replaces whatever was open, so the stack never grows from using the menu.
  const openEntry = name => {
    const state = stack();
    const routes = uniq([first, name]).map(
      target =>
        state.routes.find(route => route.name === target) ?? {
          name: target,
          key: uniqueId(`${target}-`),
        },
    );
    navigator.dispatch(DrawerActions.closeDrawer());
    // Keeping the stack's own key lets the browser's history see a step forward.
    navigator.dispatch({
      ...CommonActions.reset({ ...state, index: routes.length - 1, routes }),
      target: state.key,
    });
  };

  // A screen opened by its address has nothing under it.
  const goBack = () =>
    stack().routes.length > 1 ? navigator.goBack() : openEntry(first);

  return { navigator, role, menu: menuOf(role), openEntry, goBack };
}
