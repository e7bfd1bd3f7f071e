import type { Language } from '@carb-diary/core/text/language';
import type { Region } from '@carb-diary/core/text/region';
import type { TableReader } from './reader';

export interface TableWords {
  title: string;
  about: string;
  /** The credit that the licence asks for. The edition is empty when the file does not say. */
  credit(edition: string): string;
  /** The short credit, under each of its foods. */
  source: string;
}

interface CommonDefinition {
  /** Lower-case letters. It starts its foods' ids, and names its route and its stored pack: never change it. */
  id: string;
  name: string;
  /** Where its row for an everyday food takes the place of other tables' rows. */
  regions: readonly Region[];
  fibreInCarbs: boolean;
  /** The edition that is built in, or that the download gives. */
  edition: string;
  /** A row's code, which follows the table's id and a hyphen in a food's id. */
  code: RegExp;
  words: Record<Language, TableWords>;
}

/** Part of every build. Its rows come from `scripts/build-tables.ts`, since only Node can read its files. */
export interface BuiltInTable extends CommonDefinition {
  builtIn: true;
  language: Language;
}

export interface TableFile {
  url: string;
  /** Roughly, for the button and the progress bar. */
  bytes: number;
  sha256?: string;
}

export interface InstallableTable extends CommonDefinition {
  builtIn: false;
  publisher: string;
  files: readonly TableFile[];
  /** What a download must hold. `checksum` is `carbsChecksum`, and `withPortions` a least number of foods. */
  content: { foods: number; checksum: number; withPortions?: number };
  /** The publisher's names for the sheets that it cannot do without, where it has several. */
  sheetNames: readonly string[];
  /** Where a person can get the files by hand. */
  page: string;
  /** The publisher's other origins, to which a browser's download may be redirected. */
  otherOrigins: readonly string[];
  /** How it is offered in its regions. `size` is worded: "1.5 MB". */
  offer: Record<Language, { title: string; message(size: string): string }>;
  reader: TableReader;
}

export type TableDefinition = BuiltInTable | InstallableTable;

export function downloadSize({ files }: InstallableTable): number {
  return files.reduce((sum, { bytes }) => sum + bytes, 0);
}
