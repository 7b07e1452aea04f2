import { Overlay } from './Overlay';
import { SheetScreen, type SheetScreenProps } from './SheetScreen';

/** A bottom sheet above the current screen. It is open for as long as it is mounted. */
export function Sheet(props: SheetScreenProps) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetScreen {...props} />
    </Overlay>
  );
}
