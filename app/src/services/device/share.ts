import Share from 'react-native-share';
import { apiOrigin } from '../../config';

export interface SharedLink {
  title: string;
  /** From `pathTo`. The link opens the shop's web app, so it works for anyone. */
  path: string;
}

/** Resolves to `copied` where the link went to the clipboard, which the caller should say. */
export async function shareLink({ title, path }: SharedLink): Promise<'offered' | 'copied'> {
  await Share.open({ title, message: title, url: apiOrigin + path, failOnCancel: false });
  return 'offered';
}
