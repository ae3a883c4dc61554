import { readBuildSettings } from '@lib/buildSettings';
import { phoneServices } from '@lib/phoneServices';
import { Root } from '@shell/Root';
import { IconAction } from '@ui/IconAction';
import { PillButton } from '@ui/PillButton';
import Constants from 'expo-constants';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ControlPanel } from '../controls/ControlPanel';
import { underControl } from '../controls/underControl';
import { useResolved } from '../controls/useResolved';

const { setup, hasGoogleKey } = readBuildSettings();
const computer = `http://${Constants.expoConfig?.hostUri}`;
const starting = underControl(phoneServices(setup, hasGoogleKey), computer);

/** The app on a development build, with a button at its edge that opens the control panel. */
export function DevApp() {
  const services = useResolved(starting);
  const [panelOpen, setPanelOpen] = useState(false);
  const close = () => setPanelOpen(false);
  if (!services) return null;
  return (
    <>
      <Root services={services} />
      <View style={styles.edge}>
        <IconAction floating icon="tune" label="Control panel" onPress={() => setPanelOpen(true)} />
      </View>
      <Modal visible={panelOpen} animationType="slide" onRequestClose={close}>
        <ControlPanel services={services}>
          <SafeAreaView edges={['top']}>
            <PillButton label="Back to the app" onPress={close} />
          </SafeAreaView>
        </ControlPanel>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({ edge: { position: 'absolute', top: '45%', left: -12 } });
