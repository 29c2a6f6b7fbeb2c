import { useCallback, useRef } from 'react';
import { createPreviewUrl } from '../previewOptions';
import { usePolledValue } from '../usePolledValue';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import { RemindersSection } from './RemindersSection';
import { ScenarioSection } from './ScenarioSection';

/** The app in a phone-sized iframe, beside the panel that controls its services. */
export function Frame({ options }) {
  const iframeRef = useRef(null);
  const readServices = useCallback(
    () => iframeRef.current.contentWindow.litremark?.services ?? null,
    [],
  );
  const services = usePolledValue(readServices, 200);

  // As on a phone, the app notices a changed setting when it returns to the
  // foreground. AppState reports that on this event.
  function resumeApp() {
    iframeRef.current.contentDocument.dispatchEvent(
      new Event('visibilitychange'),
    );
  }

  return (
    <main className="frame">
      <div className="phone">
        <iframe
          ref={iframeRef}
          title="Litremark"
          src={createPreviewUrl({ frame: 'off', insets: 'phone' })}
        />
      </div>
      <aside className="panel">
        <header>
          <h1>Litremark</h1>
          <a href={createPreviewUrl({ frame: 'off' })}>Open full-window</a>
        </header>
        <ScenarioSection options={options} />
        {services && (
          <>
            <ClockSection clock={services.clock} onChange={resumeApp} />
            <DeviceSection
              services={services}
              fontScale={options.fontScale}
              onChange={resumeApp}
            />
            <InboxSection />
            <RemindersSection reminders={services.reminders} />
          </>
        )}
      </aside>
    </main>
  );
}
