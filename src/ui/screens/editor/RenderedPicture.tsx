import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PictureSource } from '../../../flows/createPictureCache';
import { Icon, type IconComponent } from '../../kit/Icon';

interface RenderedPictureProps {
  readonly source: PictureSource;
  readonly placeholder: IconComponent;
  /** `whenEmpty` renders a first picture but replaces none. */
  readonly renders?: 'always' | 'whenEmpty' | 'never';
}

/** Keeps a drag or a run of taps from rendering replacements that are out of date at once. */
const DEBOUNCE_MS = 250;

/** A picture for `PicturePicker`. It keeps its last picture until the next is ready. */
export function RenderedPicture({ source, placeholder, renders = 'always' }: RenderedPictureProps) {
  const [lastUri, setLastUri] = useState(source.cachedUri ?? null);
  const uri = source.cachedUri ?? lastUri;
  const canRender = renders === 'always' || (renders === 'whenEmpty' && uri === null);

  const loadPicture = useEffectEvent(async (signal: AbortSignal) => {
    const nextUri = await source.loadUri(signal);
    if (nextUri) setLastUri(nextUri);
  });
  const getDelayMs = useEffectEvent(() => (uri === null ? 0 : DEBOUNCE_MS));

  useEffect(() => {
    if (!canRender) return;
    const controller = new AbortController();
    const timeout = setTimeout(() => void loadPicture(controller.signal), getDelayMs());
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [source.key, canRender]);

  return uri ? (
    <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
  ) : (
    <Icon icon={placeholder} color="line" />
  );
}
