// What the app and the server say to each other, beyond the records themselves.
export * from './answers';
export * from './sync';
