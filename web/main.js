import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import '../index';
import './doubleTap';

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
