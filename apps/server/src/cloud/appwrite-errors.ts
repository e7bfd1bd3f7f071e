import { AppwriteException } from 'node-appwrite';

/**
 * Null when a call fails with one of these error types. The status would not do: a 404 may be the
 * row, the table or the whole project.
 */
export async function orNull<Result>(call: Promise<Result>, ...types: string[]): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof AppwriteException && types.includes(error.type)) return null;
    throw error;
  }
}

// The routes for rows share their code with those for documents, and some still answer in its words.
export const ROW_MISSING = ['row_not_found', 'document_not_found'];

/** Null when what the call would create exists already. Each kind of thing has its own type for that. */
export async function unlessExists<Result>(call: Promise<Result>): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof AppwriteException && error.code === 409) return null;
    throw error;
  }
}
