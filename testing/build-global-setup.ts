// Tests that start the command run its bundle, which loads in a quarter of its source's time.
export { buildServer as default } from '../scripts/lib/build.js';
