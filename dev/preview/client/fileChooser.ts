import type { BrowserSource } from './upload';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>;

/** Resolves with no file if the user cancels. */
function openChooser(options: InputOptions): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    options,
  );
  // Safari sends no event to an input that is outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

export async function chooseFiles(accept = ''): Promise<BrowserSource[]> {
  const files = await openChooser({ accept, multiple: true });
  return files.map((file) => ({
    kind: 'file',
    name: file.name,
    entries: [{ relativePath: file.name, file }],
  }));
}

/** A browser's chooser reports files only, so it leaves out empty directories. */
export async function chooseDirectory(): Promise<BrowserSource[]> {
  const files = await openChooser({ webkitdirectory: true });
  const entries = files.map((file) => ({ relativePath: file.webkitRelativePath, file }));
  const name = entries[0]?.relativePath.split('/')[0];
  return name ? [{ kind: 'directory', name, entries }] : [];
}
