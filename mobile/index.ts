import 'expo-router/entry';
import { startApp } from './src/stores/account';

// The diary is read from the disk while the first screen's code loads.
void startApp();
