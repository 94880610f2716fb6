import type { PageChannel } from '../PageChannel';
import { guardFormSubmissions } from './guardFormSubmissions';

const MIN_ACTIVITY_INTERVAL_MS = 1000;
const ACTIVITY_EVENT_TYPES = ['pointerdown', 'keydown', 'input', 'wheel'];

export function installKioskGuards(channel: PageChannel): void {
  guardFormSubmissions(channel);

  // These listeners run on every key, so a page gets them only once kiosk mode needs them.
  let isReportingActivity = false;
  const handleSettings = (): void => {
    if (isReportingActivity || !channel.settings.isKioskLocked) return;
    isReportingActivity = true;
    reportActivity(channel);
  };
  channel.onCommand('connect', handleSettings);
  channel.onCommand('updateSettings', handleSettings);
}

function reportActivity(channel: PageChannel): void {
  let lastReportTimeMs = -Infinity;

  function handleInput(event: Event): void {
    if (!channel.settings.isKioskLocked || !event.isTrusted) return;
    const timeMs = performance.now();
    if (timeMs - lastReportTimeMs < MIN_ACTIVITY_INTERVAL_MS) return;
    lastReportTimeMs = timeMs;
    channel.send({ type: 'activity' });
  }

  channel.onWindow((view) => {
    for (const type of ACTIVITY_EVENT_TYPES) {
      view.addEventListener(type, handleInput, { capture: true, passive: true });
    }
  });
}
