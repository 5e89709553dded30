export { apiOrigin } from './api-origin';

/** Also declared in AndroidManifest.xml and Info.plist. */
export const linkScheme = 'sportswearshop';
