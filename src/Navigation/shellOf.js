import { CommonActions, DrawerActions } from '@react-navigation/native';
import { firstRouteOf, menuOf } from './routes';

export default function shellOf(role, navigator) {
  const first = firstRouteOf(role);
  const stack = () => navigator.getRootState().routes[0].state;

  // A menu entry replaces whatever was open, so the stack never grows from using the menu.
  const openEntry = name => {
    const { key, routes } = stack();
    const kept = target =>
      routes.find(route => route.name === target) ?? { name: target };
    const next = name === first ? [kept(first)] : [kept(first), kept(name)];
    navigator.dispatch(DrawerActions.closeDrawer());
    navigator.dispatch({
      ...CommonActions.reset({ index: next.length - 1, routes: next }),
      target: key,
    });
  };

  // A screen opened by its address has nothing under it.
  const goBack = () =>
    stack().routes.length > 1 ? navigator.goBack() : openEntry(first);

  return { role, menu: menuOf(role), openEntry, goBack };
}
