import { toMegabytes } from '../../../src/core/basics/units';
import { PanelSection, PanelSelect } from '../../panel/controls';
import { useObservable } from '../../panel/useObservable';
import type { ExportStandInState } from './createExportStandInPorts';

const PLATFORMS = { 'Continues (Android)': 'android', 'Pauses (iPhone)': 'ios' } as const;
const ANSWERS = { Allow: true, Deny: false };

const fileUrls = new WeakMap<File, string>();

function getFileUrl(file: File): string {
  const url = fileUrls.get(file) ?? URL.createObjectURL(file);
  fileUrls.set(file, url);
  return url;
}

function NotificationsSection({ state }: { readonly state: ExportStandInState }) {
  const isAllowed = useObservable(state.allowsNotifications);
  const service = useObservable(state.serviceNotification);
  const notification = useObservable(state.notification);
  const isAwake = useObservable(state.wakeLockCount) > 0;
  return (
    <PanelSection title="Notifications">
      <PanelSelect label="In the background, an export" state={state.platform} choices={PLATFORMS} />
      <PanelSelect label="Notification permission" state={state.allowsNotifications} choices={ANSWERS} />
      {service && isAllowed && (
        <label>
          {service.title}: {service.body}
          <progress max={100} value={service.percent} />
        </label>
      )}
      {notification && (
        <p>
          <strong>{notification.title}.</strong> {notification.body}
        </p>
      )}
      {isAwake && <p>The app is keeping the screen on.</p>}
    </PanelSection>
  );
}

function GallerySection({ state }: { readonly state: ExportStandInState }) {
  const files = useObservable(state.galleryFiles);
  const sharedUri = useObservable(state.sharedUri);
  const clipboardText = useObservable(state.clipboardText);
  return (
    <PanelSection title="Gallery">
      <PanelSelect label="Permission to add" state={state.allowsGallery} choices={ANSWERS} />
      {files.length === 0 && <p>Finished videos appear here, to download.</p>}
      {files.map((file) => (
        <a key={file.name} href={getFileUrl(file)} download={file.name}>
          {file.name} ({toMegabytes(file.size)} MB)
        </a>
      ))}
      {sharedUri && (
        <a href={sharedUri} download="shared.mp4">
          The video in the share sheet
        </a>
      )}
      {clipboardText && <p style={{ whiteSpace: 'pre-line' }}>Clipboard: {clipboardText}</p>}
    </PanelSection>
  );
}

export function ExportPanel({ state }: { readonly state: ExportStandInState }) {
  return (
    <>
      <NotificationsSection state={state} />
      <GallerySection state={state} />
    </>
  );
}
