import { Linking } from 'react-native';
import { linkScheme } from '../../config';

/** The address by which an outside page sends the user back to a path of this app. */
export function returnUrl(path: string): string {
  return `${linkScheme}:/${path}`;
}

/** The app may be closed before the user returns, so store what is needed first. */
export async function openOutsidePage(url: string): Promise<void> {
  await Linking.openURL(url);
}
