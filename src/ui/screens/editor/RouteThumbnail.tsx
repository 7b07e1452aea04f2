import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Mountain from 'lucide-react-native/icons/mountain';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Project } from '../../../core/project/Project';
import type { Moment } from '../../../flows/editor/createPickerThumbnails';
import { Icon } from '../../kit/Icon';
import { useFlows } from '../../shell/useFlows';

interface RouteThumbnailProps {
  /** The open project with the choice that the picture stands for. */
  readonly variant: Project;
  readonly moment: Moment;
}

/** Keeps a drag or a run of taps from rendering pictures that are out of date at once. */
const DEBOUNCE_MS = 350;

/** A picture of the user's own route, for `PicturePicker`. It keeps its last picture until the next is ready. */
export function RouteThumbnail({ variant, moment }: RouteThumbnailProps) {
  const { thumbnails, preview } = useFlows().editor;
  const isPreviewIdle = useAtomValue(preview.isIdleAtom);
  const isPlaying = useAtomValue(preview.isPlayingAtom);
  const key = thumbnails.getThumbnailKey(variant, moment);
  const [lastUri, setLastUri] = useState<string | null>(null);
  const uri = thumbnails.getCachedThumbnail(key) ?? lastUri;
  // The preview comes first, but a picker must not stay empty for as long as the video plays.
  const canRender = useIsFocused() && (isPreviewIdle || (isPlaying && uri === null));

  const loadThumbnail = useEffectEvent(async (signal: AbortSignal) => {
    const nextUri = await thumbnails.requestThumbnail(variant, moment, signal);
    if (nextUri) setLastUri(nextUri);
  });

  useEffect(() => {
    if (!canRender) return;
    const controller = new AbortController();
    const timeout = setTimeout(() => void loadThumbnail(controller.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [key, canRender]);

  return uri ? (
    <Image source={{ uri }} style={StyleSheet.absoluteFill} />
  ) : (
    <Icon icon={Mountain} color="line" />
  );
}
