export type DevicesParamList = {
  /** `isNew` starts a test read, so that a reader proves itself right after it is added. */
  DeviceDetail: { deviceId: string; isNew?: boolean };
  Measurement: undefined;
};
