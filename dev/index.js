import './preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App.js';
import { NativeDateTimeInput } from '../src/components/NativeDateTimeInput.js';
import { createDeviceServices } from '../src/services/deviceServices.js';
import { createBillingStandIn } from './billingStandIn.js';
import { BROWSER_STAND_INS } from './browserStandIns.js';
import { createCoachStandIn } from './coachStandIn.js';
import { DevShell } from './DevShell.js';
import { createStandInStore } from './standInStore.js';

const deviceServices = createDeviceServices();
const standInStore = createStandInStore(deviceServices.storage, process.env.EXPO_PUBLIC_COACH_URL);

const services = {
  ...deviceServices,
  ...(Platform.OS === 'web' ? BROWSER_STAND_INS : { DateTimeInput: NativeDateTimeInput }),
  billing: createBillingStandIn(standInStore),
  coachClient: createCoachStandIn(standInStore),
};

function DevApp() {
  return (
    <DevShell standInStore={standInStore} services={services}>
      <App services={services} />
    </DevShell>
  );
}

registerRootComponent(DevApp);
