// Release bundles hold only what this exports of the library.
export { v5 as uuidFromName } from 'uuid';
