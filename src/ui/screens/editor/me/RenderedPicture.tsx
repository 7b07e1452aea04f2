import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PictureSource } from '../../../../flows/athlete/createAthletePictures';
import { Icon } from '../../../kit/Icon';

/** Keeps a drag through colours from rendering pictures that are out of date at once. */
const DEBOUNCE_MS = 150;

/** A picture for `PicturePicker`. It keeps its last picture until the next is ready. */
export function RenderedPicture({ source }: { readonly source: PictureSource }) {
  const [lastUri, setLastUri] = useState<string | null>(null);
  const uri = source.cachedUri ?? lastUri;

  const loadPicture = useEffectEvent(async (signal: AbortSignal) => {
    const nextUri = await source.loadUri(signal);
    if (nextUri) setLastUri(nextUri);
  });

  useEffect(() => {
    const controller = new AbortController();
    const timeout = setTimeout(() => void loadPicture(controller.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [source.key]);

  return uri ? (
    <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
  ) : (
    <Icon icon={UserRound} color="line" />
  );
}
