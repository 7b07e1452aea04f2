import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { AppRegistry } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });

let RootComponent;

/** Renders the component that index.ts registers. The app's data lasts for the whole test file. */
export async function renderReleaseApp(): Promise<void> {
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, getComponent) => {
    if (name === 'main') RootComponent = getComponent();
    return name;
  });
  // The flows update the screens from their own promises, which `act` cannot enclose. Tests wait for the result instead.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  require('../../../index');
  await render(<RootComponent />);
  await findButton('Settings');
}

export async function findButton(name: string | RegExp) {
  return (await screen.findAllByRole('button', { name, disabled: false })).at(-1);
}

export function findText(text: string | RegExp) {
  return screen.findByText(text);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await findButton(name));
}

export async function importFile(name: string, bytes: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(bytes);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, size: bytes.length, uri: file.uri, lastModified: 0 }],
  });
  await pressButton('Import');
  await pressButton(/^File/);
}

export async function startExport(): Promise<void> {
  await pressButton('Make Video');
  await pressButton('Start');
}
