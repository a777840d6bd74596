import { createFileRecord } from './fileSystem';

/** Resolves the File that the user chooses, or null if they cancel. */
export async function chooseFile(acceptedTypes = '') {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: acceptedTypes, hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return input.files[0] ?? null;
}

export function createBrowserImagePicker(fileSystem) {
  async function pickImage() {
    const file = await chooseFile('image/*');
    return (
      file && fileSystem.writeTemporaryFile(file.name, createFileRecord(file))
    );
  }

  return { adapter: { pickImage } };
}
