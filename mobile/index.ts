import { registerRootComponent } from 'expo';
import { App } from './App';
import { isSignInPopUp } from './services/signInPopUp';

if (!isSignInPopUp()) registerRootComponent(App);
