import { useSelector } from 'react-redux';
import Banner from '../../Content/Banner';
import MenuGrid from '../../Content/MenuGrid';
import Screen from '../../Content/Screen';
import { selectUser } from '../../Redux/selectors';

export default function TeamHomeScreen() {
  const user = useSelector(selectUser);
  return (
    <Screen
      title="Home"
      banner={<Banner greeting="Welcome" name={user.name} />}
    >
      <MenuGrid />
    </Screen>
  );
}
