import 'expo-router/entry';
import { startApp } from './src/stores/account';
import { followDeviceConventions } from './src/stores/conventions';
import { keepFailureLog } from './src/stores/failures';
import { logUncaughtErrors } from './src/stores/uncaught';

keepFailureLog();
logUncaughtErrors();
followDeviceConventions();
// The diary is read from the disk while the first screen's code loads.
void startApp();
