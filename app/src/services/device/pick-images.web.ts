import type { PickedFile } from './pick-images';

export function pickImages(most = 1): Promise<PickedFile[]> {
  return pickFiles('image/*', most);
}

export function pickFiles(accept: string, most: number): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: most > 1,
  });
  return new Promise(resolve => {
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], file => ({ name: file.name, file })).slice(0, most));
    input.oncancel = () => resolve([]);
    input.click();
  });
}
