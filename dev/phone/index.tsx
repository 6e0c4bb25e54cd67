import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Alert } from 'react-native';
import { App } from '@/App';
import { createNativeServices } from '@/lib/services/native';
import { applyStandIns } from '../stand-ins/applyStandIns';
import {
  createSwitches,
  SWITCH_OPTIONS,
  type SwitchName,
} from '../stand-ins/switches';

const MENU_SWITCHES: SwitchName[] = [
  'subscription',
  'billing',
  'network',
  'ads',
  'scanner',
];

const switches = createSwitches();
const nativeServices = createNativeServices();
const services = {
  ...applyStandIns(nativeServices, switches),
  authentication: nativeServices.authentication,
};

function cycleSwitch(name: SwitchName): void {
  const options: readonly string[] = SWITCH_OPTIONS[name];
  const value =
    options[(options.indexOf(switches.getState()[name]) + 1) % options.length];
  switches.setState({ [name]: value });
  Alert.alert(`${name}: ${value}`);
}

void registerDevMenuItems(
  MENU_SWITCHES.map((name) => ({
    name: `Switch ${name}`,
    callback: () => cycleSwitch(name),
  })),
);

registerRootComponent(() => <App services={services} />);
