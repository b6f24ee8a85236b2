import 'expo-router/entry';
import { startApp } from './src/stores/account';
import { keepFailureLog } from './src/stores/failures';
import { logUncaughtErrors } from './src/stores/uncaught';

keepFailureLog();
logUncaughtErrors();
// The diary is read from the disk while the first screen's code loads.
void startApp();
