import { PageBridge } from './bridge/PageBridge';
import { syncPageSettings } from './bridge/syncPageSettings';
import { BrowserSession } from './browser/BrowserSession';
import type { Clock } from './common/Clock';
import type {
  AppLifecycle,
  FeedbackPlayer,
  Printer,
  ScreenWakeLock,
  SecureStore,
  SqlConnection,
  SystemLinks,
} from './common/systemServices';
import { UpdateScheduler } from './common/UpdateScheduler';
import { ConfigurationStore } from './configuration/ConfigurationStore';
import { DeviceManager } from './devices/DeviceManager';
import type { DeviceServices } from './devices/DeviceServices';
import { ScanFeedback } from './feedback/ScanFeedback';
import { KioskController } from './kiosk/KioskController';
import { PageInspector } from './rules/PageInspector';
import { ScanLog } from './scan-log/ScanLog';
import { ScanPipeline } from './scanning/ScanPipeline';
import { subscribeToKeyboardScans } from './scanning/subscribeToKeyboardScans';
import { Database } from './storage/Database';

/** Everything that the core needs from the platform. */
export interface CoreServices {
  clock: Clock;
  /** Returns a random version 4 UUID from a cryptographic source. */
  generateId(): string;
  openSqlConnection(): Promise<SqlConnection>;
  secureStore: SecureStore;
  deviceServices: DeviceServices;
  appLifecycle: AppLifecycle;
  feedbackPlayer: FeedbackPlayer;
  printer: Printer;
  systemLinks: SystemLinks;
  screenWakeLock: ScreenWakeLock;
}

/** The running app without its screens. */
export interface Runtime {
  configuration: ConfigurationStore;
  devices: DeviceManager;
  scanning: ScanPipeline;
  bridge: PageBridge;
  browser: BrowserSession;
  inspector: PageInspector;
  kiosk: KioskController;
  scanLog: ScanLog;
  feedback: ScanFeedback;
  close(): Promise<void>;
}

/** Opens storage and connects the parts. Rejects if the database cannot be opened. */
export async function createRuntime(services: CoreServices): Promise<Runtime> {
  const { clock, generateId, secureStore, deviceServices, appLifecycle } = services;
  const { feedbackPlayer, printer, systemLinks, screenWakeLock } = services;

  const scheduler = new UpdateScheduler(clock);
  const database = await Database.open(await services.openSqlConnection());
  const configuration = await ConfigurationStore.load({ database, clock });
  const scanLog = await ScanLog.load({
    database,
    configuration,
    appLifecycle,
    clock,
    scheduler,
    generateId,
  });
  const kiosk = await KioskController.load({
    configuration,
    secureStore,
    screenWakeLock,
    clock,
    generateId,
    isNewDatabase: database.isNew,
  });
  const feedback = new ScanFeedback({ configuration, feedbackPlayer, clock, scheduler });
  const bridge = new PageBridge({ clock, generateId });
  const browser = new BrowserSession({
    bridge,
    configuration,
    kiosk,
    printer,
    systemLinks,
    appLifecycle,
    clock,
  });

  const scanning = new ScanPipeline({
    bridge,
    configuration,
    clock,
    scheduler,
    onResult(result) {
      scanLog.recordResult(result);
      feedback.reportResult(result);
      devices.recordResult(result);
      browser.recordActivity();
    },
  });
  const devices = await DeviceManager.load({
    database,
    configuration,
    deviceServices,
    appLifecycle,
    clock,
    scheduler,
    onReading: (device, reading) => scanning.handleReading(device, reading),
  });
  const inspector = new PageInspector({ bridge, scanning });
  subscribeToKeyboardScans(bridge, clock, (scan) => devices.handleKeyboardScan(scan));
  syncPageSettings({ bridge, configuration, kiosk });

  async function close(): Promise<void> {
    await devices.close();
    browser.dispose();
    bridge.dispose();
    kiosk.dispose();
    feedback.dispose();
    await scanLog.close();
    scheduler.dispose();
    await database.close();
  }

  return {
    configuration,
    devices,
    scanning,
    bridge,
    browser,
    inspector,
    kiosk,
    scanLog,
    feedback,
    close,
  };
}
