import { createPreviewUrl } from '../previewOptions';
import { usePolledValue } from '../usePolledValue';
import { Section } from './Section';
import { SelectRow } from './SelectRow';

const POLL_INTERVAL_MS = 100;

const NETWORK_CHOICES = { true: 'Online', false: 'Offline' };
const EXACT_ALARM_CHOICES = { true: 'Allowed', false: 'Not allowed' };
const FONT_SCALES = [1, 1.5, 2];
const PERMISSION_CHOICES = {
  undetermined: 'Not requested',
  granted: 'Granted',
  denied: 'Denied',
};

export function DeviceSection({ services, fontScale, onChange }) {
  const { networkMonitor, reminders } = services;
  const isOnline = usePolledValue(networkMonitor.isOnline, POLL_INTERVAL_MS);
  const permission = usePolledValue(reminders.getPermission, POLL_INTERVAL_MS);
  if (permission === null) {
    return null;
  }

  function setPermission(patch) {
    reminders.setPermission(patch);
    onChange();
  }

  return (
    <Section title="Phone">
      <SelectRow
        label="Network"
        value={String(isOnline)}
        choices={NETWORK_CHOICES}
        onChange={value => networkMonitor.setOnline(value === 'true')}
      />
      <SelectRow
        label="Notifications"
        value={permission.status}
        choices={PERMISSION_CHOICES}
        onChange={status => setPermission({ status })}
      />
      <SelectRow
        label="Exact alarms"
        value={String(permission.canScheduleExactly)}
        choices={EXACT_ALARM_CHOICES}
        onChange={value =>
          setPermission({ canScheduleExactly: value === 'true' })
        }
      />
      <SelectRow
        label="Text size"
        value={fontScale}
        choices={Object.fromEntries(
          [...FONT_SCALES, fontScale].map(scale => [scale, `× ${scale}`]),
        )}
        onChange={value =>
          window.location.assign(createPreviewUrl({ fontScale: value }))
        }
      />
    </Section>
  );
}
