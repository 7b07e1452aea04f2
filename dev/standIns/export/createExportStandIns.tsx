import { openBlobStore } from '../base/openBlobStore';
import { createStoredObservable, type Observable } from '../createObservable';
import type { StandInContext } from '../StandInContext';
import { createExportStandInPorts, createExportStandInState } from './createExportStandInPorts';
import { ExportPanel } from './ExportPanel';

/** Makes the gallery survive a reload. */
async function persistGallery(galleryFiles: Observable<readonly File[]>): Promise<void> {
  const blobs = await openBlobStore('flyover-gallery');
  galleryFiles.set([...blobs.keys()].map((name) => blobs.get(name) as File));
  galleryFiles.subscribe((files) => {
    for (const file of files) if (!blobs.get(file.name)) blobs.set(file.name, file);
  });
}

export function createExportStandIns({ device }: StandInContext) {
  const state = createExportStandInState(createStoredObservable);
  void persistGallery(state.galleryFiles);
  // The browser may deny clipboard access; the panel shows the text in any case.
  state.clipboardText.subscribe((text) => void navigator.clipboard.writeText(text).catch(() => undefined));
  return {
    ports: createExportStandInPorts(state, device),
    controls: state,
    Panel: () => <ExportPanel state={state} />,
  };
}
