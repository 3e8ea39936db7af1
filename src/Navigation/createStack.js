export { createStackNavigator as default } from '@react-navigation/stack';
