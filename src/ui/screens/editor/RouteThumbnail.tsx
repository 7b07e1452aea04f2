import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Mountain from 'lucide-react-native/icons/mountain';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Project } from '../../../core/project/Project';
import type { Moment } from '../../../flows/editor/createPickerThumbnails';
import type { ThumbnailCrop } from '../../../flows/engineClient/renderThumbnail';
import { useFlows } from '../../shell/useFlows';
import { RenderedPicture } from './RenderedPicture';

interface RouteThumbnailProps {
  /** The open project with the choice that the picture stands for. */
  readonly variant: Project;
  readonly moment: Moment;
  readonly crop?: ThumbnailCrop;
}

const PLACEHOLDERS = { frame: Mountain, marker: UserRound };

/** A picture of the user's own route, for `PicturePicker`. */
export function RouteThumbnail({ variant, moment, crop = 'frame' }: RouteThumbnailProps) {
  const { getThumbnail, preview } = useFlows().editor;
  const isFocused = useIsFocused();
  const isPreviewIdle = useAtomValue(preview.isIdleAtom);
  const isPlaying = useAtomValue(preview.isPlayingAtom);

  // The preview comes first, but a picker must not stay empty for as long as the video plays.
  function getRenderPolicy() {
    if (isFocused && isPreviewIdle) return 'always';
    return isFocused && isPlaying ? 'whenEmpty' : 'never';
  }

  return (
    <RenderedPicture
      source={getThumbnail(variant, moment, crop)}
      placeholder={PLACEHOLDERS[crop]}
      renders={getRenderPolicy()}
    />
  );
}
