// The program that runs inside every page. The web view may inject it twice, or late.
// Its classes use `#` members, whose names the minifier can shorten.
import { Chain } from './delivery/Chain';
import { installDelivery } from './delivery/installDelivery';
import { PageActivity } from './delivery/PageActivity';
import { watchNavigation } from './delivery/watchNavigation';
import { installInspection } from './inspection/installInspection';
import { installKeyboardCapture } from './keyboard/installKeyboardCapture';
import { installKioskGuards } from './kiosk/installKioskGuards';
import { PageChannel } from './PageChannel';
import { installPrinting } from './printing/installPrinting';

if (!window.__scanBrowser) {
  const channel = new PageChannel();
  const activity = new PageActivity(() => channel.send({ type: 'idle' }));
  const chain = new Chain(activity);

  // First, because the keyboard capture hides a scan's keys from all later listeners.
  installKeyboardCapture(channel, activity, chain);
  watchNavigation(channel, activity);
  installDelivery(channel, activity, chain);
  installInspection(channel);
  installKioskGuards(channel);
  installPrinting(channel);
  channel.open();
}
