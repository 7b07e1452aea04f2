import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../kit/Icon';
import { Spinner } from '../../kit/Spinner';
import { Text } from '../../kit/Text';
import { COLORS, RADIUS, TARGET_SIZE, type ColorName } from '../../kit/tokens';
import { Touchable } from '../../kit/Touchable';

interface ActionTileProps {
  readonly icon: IconComponent;
  readonly iconColor?: ColorName;
  readonly label: string;
  readonly isBusy?: boolean;
  readonly onPress: () => void;
}

export function ActionTile({ icon, iconColor, label, isBusy, onPress }: ActionTileProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <View style={styles.iconBox}>{isBusy ? <Spinner /> : <Icon icon={icon} color={iconColor} />}</View>
      <Text variant="bar" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 6 },
  iconBox: {
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.raised,
  },
  label: { textAlign: 'center' },
});
