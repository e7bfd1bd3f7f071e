import { fold } from '@carb-diary/core/text/fold';

/** Letters and digits only, in lower case and without accents: how headers and names are compared. */
export function matchKey(text: string): string {
  return fold(text.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, '');
}
