/** The pages that the Settings list opens. */
export type SettingsParamList = {
  StartPage: undefined;
  AllowedHosts: undefined;
  Kiosk: undefined;
  DuplicateFilter: undefined;
  Measurement: undefined;
  ScanLog: undefined;
  Export: undefined;
  Import: undefined;
  About: undefined;
};
