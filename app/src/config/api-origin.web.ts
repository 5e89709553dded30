/** The shop serves the web app itself. */
export const apiOrigin: string = window.location.origin;
