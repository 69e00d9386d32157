import {useState, type ReactElement, type SyntheticEvent} from 'react';

import {FakeBillingControls} from '../../fakes/billing';
import {FakeRemindersControls} from './FakeRemindersControls';

type Fakes = Pick<Window, 'fakeBilling' | 'fakeReminders'>;

/** The iframe gives the app a phone-sized window, which its dimensions and modals follow. */
export const DesktopPage = (): ReactElement => {
  const [fakes, setFakes] = useState<Fakes>();

  const handleLoad = (event: SyntheticEvent<HTMLIFrameElement>): void => {
    const {fakeBilling, fakeReminders} = event.currentTarget.contentWindow!;
    setFakes({fakeBilling, fakeReminders});
  };

  return (
    <main className="desktop">
      <div className="phone">
        <iframe title="Octavo" src="?framed" onLoad={handleLoad} />
      </div>
      <aside className="controls">
        {fakes && (
          <>
            <FakeBillingControls billing={fakes.fakeBilling} />
            <FakeRemindersControls reminders={fakes.fakeReminders} />
          </>
        )}
      </aside>
    </main>
  );
};
