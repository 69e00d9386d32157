import type {FakeBilling} from '../fakes/billing';
import type {FakeReminders} from '../fakes/FakeReminders';

declare global {
  interface Window {
    /** Set by end-to-end tests, whose workers share one build but not one server. */
    apiUrlOverride?: string;
    fakeBilling: FakeBilling;
    fakeReminders: FakeReminders;
  }
}
