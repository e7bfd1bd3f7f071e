import { setStringAsync } from 'expo-clipboard';

/** Most desktop browsers have no share sheet, and the text is copied instead. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused');
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
