export {createFakeBilling, type FakeBilling} from './createFakeBilling';
export {FakeBillingControls} from './FakeBillingControls';
export type {FakeOutcome} from './fakeStoreAccount';
