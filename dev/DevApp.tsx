import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {App} from '../src/app';
import {
  createKeyValueStorage,
  createNativeServices,
  readAppConfig,
} from '../src/shared/native';
import {createFakeBilling} from './fakes/billing';
import {FakeBillingDevMenu} from './fakes/billing/FakeBillingDevMenu';
import {FakeReminders} from './fakes/FakeReminders';

// `npm run android` forwards this port from the device to the computer.
const config = readAppConfig('http://localhost:3000');

const billing = createFakeBilling({
  storage: createKeyValueStorage('fake-store'),
  apiUrl: config.apiUrl,
  store: Platform.OS === 'android' ? 'googlePlay' : 'appStore',
});

const services = {
  ...createNativeServices(config),
  billing,
  reminders: new FakeReminders(),
};

export const DevApp = (): ReactElement => (
  <>
    <App services={services} />
    <FakeBillingDevMenu billing={billing} />
  </>
);
