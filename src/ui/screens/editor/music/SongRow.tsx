import { StyleSheet, View } from 'react-native';
import { Button } from '../../../kit/Button';
import { Spinner } from '../../../kit/Spinner';
import { Text } from '../../../kit/Text';
import { SPACE } from '../../../kit/tokens';

interface SongRowProps {
  readonly name: string;
  readonly details: string;
  readonly action: { readonly label: string; readonly onPress: () => void };
  readonly isBusy?: boolean;
}

export function SongRow({ name, details, action, isBusy }: SongRowProps) {
  return (
    <View style={styles.row}>
      {isBusy && <Spinner label={details} />}
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
      </View>
      <Button {...action} variant="secondary" isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
