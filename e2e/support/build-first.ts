import { build } from '../../scripts/build.mjs';

/** The tests run what is in dist/, so it must be current. */
export default () => build();
