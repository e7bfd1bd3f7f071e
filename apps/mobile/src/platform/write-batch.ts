/** How many records an import writes at once. Hermes checks each one slowly, and the screen waits meanwhile. */
export const WRITE_BATCH = 25;
