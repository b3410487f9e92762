import { useEffect, useState } from 'react';
import { toWallClock } from '../src/domain/timeZone';
import type { ReminderNotification } from '../src/platform/NotificationScheduler';
import type { FakeControl } from './createFakeControls';
import type { PreviewServices } from './createPreviewServices';
import './DebugPanel.css';

const REFRESH_INTERVAL_MS = 250;
const ACTION_LABELS = [
  ['open', 'Open'],
  ['done', 'Done'],
  ['snooze', 'Snooze'],
  ['tomorrow', 'Tomorrow'],
] as const;

function ScheduledNotifications({ scheduler, timeProvider }: PreviewServices) {
  const [notifications, setNotifications] = useState<ReminderNotification[]>([]);

  useEffect(() => {
    const refresh = async () => {
      const pending = await scheduler.getPending();
      setNotifications(pending.sort((first, second) => first.alertTimeMs - second.alertTimeMs));
    };
    const timer = setInterval(() => void refresh(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scheduler]);

  return (
    <ul aria-label="Scheduled notifications">
      {notifications.map((notification) => {
        const { date, time } = toWallClock(notification.alertTimeMs, timeProvider.getTimeZone());
        return (
          <li key={notification.id}>
            <p>{`${date} ${time} ${notification.title}`}</p>
            {ACTION_LABELS.map(([type, label]) => (
              <button key={type} onClick={() => void scheduler.fireAction(type, notification)}>
                {label}
              </button>
            ))}
          </li>
        );
      })}
    </ul>
  );
}

interface DebugPanelProps {
  services: PreviewServices;
  controls: FakeControl[];
}

export function DebugPanel({ services, controls }: DebugPanelProps) {
  return (
    <aside aria-label="Debug panel" dir="ltr" lang="en" className="debug-panel">
      <h2>Fakes</h2>
      {controls.map(({ name, options, initialOption, select }) => (
        <label key={name}>
          {name}
          <select
            defaultValue={initialOption}
            onChange={(event) => {
              select(event.target.value);
              // As if the user had returned from the system's settings.
              services.lifecycle.setActive(true);
            }}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <h2>Scheduled notifications</h2>
      <ScheduledNotifications {...services} />
    </aside>
  );
}
