import { setStringAsync } from 'expo-clipboard';

export async function shareUrl(url: string): Promise<'offered' | 'copied'> {
  try {
    await navigator.share({ url });
    return 'offered';
  } catch (error) {
    // Only this means that the sheet opened, and the user closed it.
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
  }
  if (!(await setStringAsync(url))) throw new Error('The browser refused to copy.');
  return 'copied';
}
