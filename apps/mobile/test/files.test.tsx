import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { expectShown, logMeal, open, openMeal, startOnDevice, tap } from './steps';

function cached(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(content);
  return file;
}

async function sharedFile(count: number) {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(count));
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('shares a meal as text, the diary as a spreadsheet and the report as a PDF', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await startOnDevice();
  await logMeal('45 g carbs');
  await openMeal();
  await tap('More for this meal');
  await tap('Share as text');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/Léa[^]*45\.0\sg/) });
  await tap('Close');

  await open('/export');
  await tap(/^Spreadsheet/, 'radio');
  await tap('Export the CSV');
  const csv = await sharedFile(1);
  // The cache is the one folder that neither system backs up.
  expect(csv.uri).toMatch(new RegExp(`^${Paths.cache.uri}.*\\.csv$`));
  expect(await csv.text()).toMatch(/\r\nLéa,.*,45,/);

  jest.mocked(printToFileAsync).mockImplementation(async ({ html } = {}) => ({
    uri: cached('printed.pdf', html!).uri,
    numberOfPages: 1,
  }));
  await open('/report');
  await tap('Share the PDF');
  const pdf = await sharedFile(2);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 612, height: 792 }));
  expect(pdf.name).toMatch(/^carb-diary-report-.*\.pdf$/);
  expect(await pdf.text()).toContain('Léa');
  expect([csv.exists, new File(Paths.cache, 'printed.pdf').exists]).toEqual([false, false]);
});

test('imports a picked Windows-1252 spreadsheet, and deletes the picker’s copy', async () => {
  const bytes = Buffer.from('Date;Meal;Carbohydrates (g)\n2026-04-23;Dîner;12,5\n', 'latin1');
  const copy = cached('meals.csv', new Uint8Array(bytes));
  const asset = { uri: copy.uri, name: copy.name, size: bytes.length, lastModified: 0 };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await startOnDevice();
  await open('/import');
  await tap('Choose a file');
  expect(screen.queryByRole('alert')).toBeNull();
  await tap('Choose a file');
  await expectShown('latest-meals', /Dinner.*12\.5/);
  expect(copy.exists).toBe(false);
  await tap('Import 1 meal');
  await tap('Done');
  expect(await screen.findByRole('button', { name: 'Undo the import' })).toBeOnTheScreen();
});

test('installs a national table from picked files', async () => {
  const copy = cached('table.csv', 'alim_code;alim_nom_fr;Glucides (g/100 g)\n99001;Crêpe zorblat;44,4\n');
  const asset = { uri: copy.uri, name: copy.name, size: copy.size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await startOnDevice();
  await open('/food-tables');
  const choose = await screen.findAllByRole('button', { name: 'Choose the file' });
  await fireEvent.press(choose[0]);
  expect(await screen.findByText(/^1 food/)).toBeOnTheScreen();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ multiple: true }));
});
