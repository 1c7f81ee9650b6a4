import { registerRootComponent } from 'expo';

import { App } from './App.js';
import { NativeDateTimeInput } from './src/components/NativeDateTimeInput.js';
import { createCoachClient } from './src/services/coachClient.js';
import { createDeviceServices } from './src/services/deviceServices.js';

const coachUrl = process.env.EXPO_PUBLIC_COACH_URL;

const services = {
  ...createDeviceServices(),
  DateTimeInput: NativeDateTimeInput,
  coachClient: coachUrl ? createCoachClient(coachUrl) : null,
  // Without a store adapter (docs/billing.md) the app sells nothing and grants no Pro.
  billing: null,
};

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
