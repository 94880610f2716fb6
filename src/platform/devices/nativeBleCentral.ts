import { Platform, type EventSubscription } from 'react-native';
import BleManager, {
  BleScanMode,
  type Characteristic,
  type CustomAdvertisingData,
  type Peripheral,
  type PeripheralInfo,
} from 'react-native-ble-manager';
import { OperationQueue } from '../../core/common/OperationQueue';
import { runOnAbort, throwIfAborted } from '../../core/devices/abortSignals';
import type {
  BleAdvertisement,
  BleCentral,
  BleCharacteristic,
  BlePeripheral,
} from '../../core/devices/bluetooth/BleCentral';
import { normalizeUuid } from '../../core/devices/bluetooth/normalizeUuid';

/** Android stays at 20-byte packets unless asked, and some readers cut a value off at one packet. */
const REQUESTED_MTU_BYTES = 517;

/**
 * The library's iOS code tracks a discovery by service UUID alone, so of two concurrent ones that
 * share a service, such as Battery, one may never finish.
 */
const iosDiscoveryQueue = new OperationQueue();

function unsubscribeOnAbort(signal: AbortSignal, subscription: EventSubscription): void {
  runOnAbort(signal, () => subscription.remove());
}

function mapDataFields<Key>(
  fields: Record<string, CustomAdvertisingData> | undefined,
  parseKey: (key: string) => Key,
): Map<Key, Uint8Array> {
  const entries = Object.entries(fields ?? {});
  return new Map(entries.map(([key, data]) => [parseKey(key), Uint8Array.from(data.bytes)]));
}

function mapAdvertisement({ id, name, rssi, advertising }: Peripheral): BleAdvertisement {
  return {
    peripheralId: id,
    // The system caches `name`, so it can be out of date.
    name: advertising.localName?.trim() || name?.trim() || null,
    rssiDbm: rssi,
    isConnectable: Boolean(advertising.isConnectable),
    serviceUuids: (advertising.serviceUUIDs ?? []).map(normalizeUuid),
    manufacturerData: mapDataFields(advertising.manufacturerData, (key) => parseInt(key, 16)),
    serviceData: mapDataFields(advertising.serviceData, normalizeUuid),
  };
}

function mapCharacteristic(source: Characteristic): BleCharacteristic {
  const { Notify, Indicate, Write, WriteWithoutResponse } = source.properties;
  const unconfirmedWriteMode = WriteWithoutResponse ? 'withoutResponse' : null;
  return {
    serviceUuid: normalizeUuid(source.service),
    charUuid: normalizeUuid(source.characteristic),
    canSubscribe: Boolean(Notify ?? Indicate),
    writeMode: Write ? 'withResponse' : unconfirmedWriteMode,
  };
}

function discoverServices(peripheralId: string, signal: AbortSignal): Promise<PeripheralInfo> {
  if (Platform.OS !== 'ios') return BleManager.retrieveServices(peripheralId);
  return iosDiscoveryQueue.enqueueOperation(
    () =>
      new Promise((resolve, reject) => {
        throwIfAborted(signal);
        runOnAbort(signal, () => reject(new Error(`Discovery of ${peripheralId} was aborted`)));
        BleManager.retrieveServices(peripheralId).then(resolve, reject);
      }),
  );
}

function createPeripheral(
  peripheralId: string,
  characteristics: BleCharacteristic[],
  signal: AbortSignal,
): BlePeripheral {
  // On iOS, overlapping writes interleave their packets and settle each other's promises.
  const writeQueue = new OperationQueue();
  return {
    characteristics,
    subscribe({ serviceUuid, charUuid }, listener) {
      const subscription = BleManager.onDidUpdateValueForCharacteristic((event) => {
        // Android sends these UUIDs in full and those of the service list in short form.
        const isMatch =
          event.peripheral === peripheralId &&
          normalizeUuid(event.characteristic) === charUuid &&
          normalizeUuid(event.service) === serviceUuid;
        if (isMatch) listener(Uint8Array.from(event.value));
      });
      unsubscribeOnAbort(signal, subscription);
      return BleManager.startNotification(peripheralId, serviceUuid, charUuid);
    },
    async read({ serviceUuid, charUuid }) {
      return Uint8Array.from(await BleManager.read(peripheralId, serviceUuid, charUuid));
    },
    write({ serviceUuid, charUuid, writeMode }, bytes) {
      const methodName = writeMode === 'withResponse' ? 'write' : 'writeWithoutResponse';
      return writeQueue.enqueueOperation(() =>
        BleManager[methodName](peripheralId, serviceUuid, charUuid, [...bytes]),
      );
    },
  };
}

/** Usable once `NativeBluetoothRadio` has reported `on`, which starts the library. */
export const nativeBleCentral: BleCentral = {
  startScan(listener, signal) {
    const reportFailure = (): void => {
      if (!signal.aborted) listener.onFailure();
    };
    unsubscribeOnAbort(
      signal,
      BleManager.onDiscoverPeripheral((item) => listener.onAdvertisement(mapAdvertisement(item))),
    );
    // Status 0 follows stopScan(); any other is one of Android's scan errors.
    unsubscribeOnAbort(
      signal,
      BleManager.onStopScan(({ status }) => (status ? reportFailure() : undefined)),
    );
    // No service filter: many scanners do not advertise their data service.
    BleManager.scan({ allowDuplicates: true, scanMode: BleScanMode.LowLatency }).catch(
      reportFailure,
    );
    runOnAbort(signal, () => void BleManager.stopScan().catch(() => undefined));
  },

  async connect(peripheralId, onDisconnect, signal) {
    throwIfAborted(signal);
    // disconnect() also cancels a pending attempt, and rejects for an unknown peripheral.
    runOnAbort(signal, () => void BleManager.disconnect(peripheralId).catch(() => undefined));
    await BleManager.connect(peripheralId);
    throwIfAborted(signal);
    // Subscribing earlier would also report the end of the previous connection.
    unsubscribeOnAbort(
      signal,
      BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === peripheralId) onDisconnect();
      }),
    );
    const { characteristics = [] } = await discoverServices(peripheralId, signal);
    if (Platform.OS === 'android') {
      await BleManager.requestMTU(peripheralId, REQUESTED_MTU_BYTES).catch(() => undefined);
    }
    return createPeripheral(peripheralId, characteristics.map(mapCharacteristic), signal);
  },
};
