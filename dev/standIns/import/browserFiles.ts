import type { FilePicker, PickedFile } from '../../../src/ports/FilePicker';

export function wrapBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readRange: async (offset, byteCount) =>
      new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pickFiles: (kind) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        hidden: true,
        multiple: kind === 'workout',
        accept: kind === 'song' ? 'audio/*' : '',
      });
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], wrapBrowserFile));
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};
