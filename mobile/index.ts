import { registerRootComponent } from 'expo';
import './app/shell/sharedScript';
import { App } from './app/App';

registerRootComponent(App);
