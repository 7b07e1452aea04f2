import { StyleSheet } from 'react-native';
import { ScrollBody } from '../../kit/ScrollBody';
import { DestinationPicker } from './DestinationPicker';
import { LookPicker } from './looks/LookPicker';
import { DriveHomeOffer } from './route/DriveHomeOffer';
import { RaceButton } from './theme/RaceButton';
import { ToolPanel } from './ToolPanel';

export function SimpleTools() {
  return (
    <ToolPanel style={styles.panel}>
      <ScrollBody>
        <DriveHomeOffer />
        <RaceButton />
        <DestinationPicker />
        <LookPicker />
      </ScrollBody>
    </ToolPanel>
  );
}

const styles = StyleSheet.create({ panel: { maxHeight: '42%' } });
