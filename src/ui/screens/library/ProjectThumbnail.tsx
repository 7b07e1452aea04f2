import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ProjectSummary } from '../../../flows/library/createLibraryFlow';
import { Icon } from '../../kit/Icon';
import { SPORT_ICONS } from '../../kit/sportIcons';
import { COLORS, RADIUS } from '../../kit/tokens';
import { useFlows } from '../../shell/useFlows';

export const THUMBNAIL_WIDTH = 96;
/** A row that scrolls past sooner than this renders nothing. */
const REFRESH_DELAY_MS = 400;

export function ProjectThumbnail({ summary }: { readonly summary: ProjectSummary }) {
  const { library, isOnlineAtom } = useFlows();
  const isOnline = useAtomValue(isOnlineAtom);
  const isFocused = useIsFocused();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const showThumbnail = () => library.thumbnails.getThumbnailUri(summary.id).then(setUri);
    void showThumbnail();
    const timeout = setTimeout(
      () => void library.thumbnails.refreshThumbnail(summary, controller.signal).then(showThumbnail),
      REFRESH_DELAY_MS,
    );
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [library, summary, isFocused, isOnline]);

  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={SPORT_ICONS[summary.sport]} size={32} color="line" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    // A press on the icon would be lost when the picture replaces it.
    pointerEvents: 'none',
    width: THUMBNAIL_WIDTH,
    height: (THUMBNAIL_WIDTH * 5) / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.surface,
  },
});
