import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { outgoingFile } from './save-file';

export const PRINTING: 'sharesPdf' | 'opensDialog' = 'sharesPdf';

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
/** iOS takes these, and Android the page's own `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 45, left: 40 };

export async function printPage(html: string, name: string): Promise<void> {
  const paper = ['US', 'CA'].includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
  const { uri } = await printToFileAsync({ html, ...paper, margins: MARGINS });
  const pdf = outgoingFile(`${name}.pdf`);
  await new File(uri).move(pdf);
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
