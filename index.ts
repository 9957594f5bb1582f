import {registerRootComponent} from 'expo';

import {App} from 'App';
import 'background/task';

registerRootComponent(App);
