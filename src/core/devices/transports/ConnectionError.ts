export type ConnectionFailure =
  | 'unreachable'
  | 'refused'
  | 'localNetworkDenied'
  | 'bluetoothDenied'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'nfcOff'
  | 'nfcAbsent'
  | 'needsPairing'
  | 'needsCharacteristic'
  | 'noCharacteristic';

export class ConnectionError extends Error {
  constructor(
    readonly failure: ConnectionFailure,
    options?: ErrorOptions,
  ) {
    super(`Connection failed: ${failure}`, options);
  }
}
