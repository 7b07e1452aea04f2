import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import type { HexColor } from '../../../../core/basics/units';
import { Icon } from '../../../kit/Icon';

/** The end of a row that opens a leg or a crew member: the colour of its line, and a chevron. */
export function ColorDot({ color }: { readonly color: HexColor | undefined }) {
  return (
    <>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Icon icon={ChevronRight} size={18} color="muted" />
    </>
  );
}

const styles = StyleSheet.create({ dot: { width: 14, height: 14, borderRadius: 7 } });
