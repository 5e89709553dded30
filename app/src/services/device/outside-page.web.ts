export function returnUrl(path: string): string {
  return location.origin + path;
}

export async function openOutsidePage(url: string): Promise<void> {
  location.assign(url);
}
