// One-line descriptions that the Settings list and the configuration summary share.
import type { MeasurementSettings } from '../../core/configuration/schemas/measurementSchema';
import type { Profile } from '../../core/configuration/schemas/profileSchema';
import { formatCount } from '../common/formatCount';

const MAX_ADDRESS_LENGTH = 70;
const MAX_LISTED_NAME_COUNT = 3;

export const UNIT_LABELS: Record<MeasurementSettings['unit'], string> = {
  m: 'Meters',
  ft: 'Feet',
  in: 'Inches',
};

export function formatNames(records: readonly { name: string }[]): string | undefined {
  if (records.length === 0) return undefined;
  const names = records.slice(0, MAX_LISTED_NAME_COUNT).map((record) => record.name);
  const omittedCount = records.length - names.length;
  return [...names, ...(omittedCount > 0 ? [`${omittedCount}\u00A0more`] : [])].join(' · ');
}

export function describeStartPage({ startUrl }: Pick<Profile, 'startUrl'>): string {
  if (startUrl === '') return 'Blank page';
  const address = startUrl.replace(/^https?:\/\/|\/$/g, '');
  return address.length > MAX_ADDRESS_LENGTH ? `${address.slice(0, MAX_ADDRESS_LENGTH)}…` : address;
}

export function describeAllowedHosts({ allowedHosts, startUrl }: Profile): string {
  if (allowedHosts.length === 0) return startUrl === '' ? 'None' : 'Only the start page’s host';
  return formatCount(allowedHosts.length, 'host');
}

export function describeDuplicateFilter({ dedupMode, dedupSeconds }: Profile): string {
  return {
    off: 'Off',
    window: `Same value within ${dedupSeconds} s`,
    session: 'Same value until the app restarts',
  }[dedupMode];
}

export function describeMeasurement({ unit, step }: MeasurementSettings): string {
  return `${UNIT_LABELS[unit]}, nearest ${step}`;
}
