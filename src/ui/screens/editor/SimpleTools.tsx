import { StyleSheet } from 'react-native';
import { ScrollBody } from '../../kit/ScrollBody';
import { DestinationPicker } from './DestinationPicker';
import { LookPicker } from './looks/LookPicker';
import { DriveHomeOffer } from './route/DriveHomeOffer';
import { ToolPanel } from './ToolPanel';

export function SimpleTools() {
  return (
    <ToolPanel style={styles.panel}>
      <ScrollBody>
        <DriveHomeOffer />
        <DestinationPicker />
        <LookPicker />
      </ScrollBody>
    </ToolPanel>
  );
}

const styles = StyleSheet.create({ panel: { maxHeight: '42%' } });
