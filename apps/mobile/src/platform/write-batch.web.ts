/** A browser checks records quickly and commits slowly. */
export const WRITE_BATCH = 80;
