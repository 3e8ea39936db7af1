// In a browser the library's stack neither slides nor swipes, yet it animates, measures and restyles
// every screen at each step. This one has the same router, and only covers and uncovers.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';

function StackNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    StackRouter,
    props,
  );
  return (
    <NavigationContent>
      <div className="stack">
        {state.routes.map(({ key }, index) => (
          <div key={key} aria-hidden={index !== state.index}>
            {descriptors[key].render()}
          </div>
        ))}
      </div>
    </NavigationContent>
  );
}

export default createNavigatorFactory(StackNavigator);
