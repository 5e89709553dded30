import type { PickedFile } from './pick-images';

export function pickImages(most = 1): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: most > 1,
  });
  return new Promise(resolve => {
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], file => ({ name: file.name, file })).slice(0, most));
    input.oncancel = () => resolve([]);
    input.click();
  });
}
