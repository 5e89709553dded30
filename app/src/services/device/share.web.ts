import type { SharedLink } from './share';

export async function shareLink({ title, path }: SharedLink): Promise<'offered' | 'copied'> {
  const url = location.origin + path;
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ title, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
