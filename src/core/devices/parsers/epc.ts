import tds from 'epc-tds';
import { normalizeHex } from '../bytes';
import { defineParser } from './Parser';

const EPC_96_DIGIT_COUNT = 24;
const INVALID_PARTITION = 7;

/** By header byte. Each returns null if a field has more digits than its partition allows. */
const ELEMENT_STRING_DECODERS: Record<string, (hex: string) => string | null> = {
  '30'(hex) {
    const sgtin = new tds.Sgtin96(hex);
    const gtin = sgtin.getGtin();
    return gtin.length === 14 ? `(01)${gtin}(21)${sgtin.getSerial()}` : null;
  },
  '31'(hex) {
    const sscc = new tds.Sscc96(hex).getSscc();
    return sscc.length === 18 ? `(00)${sscc}` : null;
  },
  '33'(hex) {
    const grai = new tds.Grai96(hex);
    // epc-tds writes `0` for the empty asset type of partition 0, and omits the leading zero.
    const [companyPrefix = '', assetType = ''] = grai.toIdURI().split(/[:.]/).slice(-3);
    const key = `0${companyPrefix}${grai.getPartition() === 0 ? '' : assetType}`;
    if (key.length !== 13) return null;
    return `(8003)${key}${tds.Utils.computeCheckDigit(key)}${grai.getSerial()}`;
  },
  '34': (hex) => `(8004)${new tds.Giai96(hex).getGiai()}`,
};

export const createEpcParser = defineParser((text) => {
  const hex = normalizeHex(text);
  return hex
    ? { kind: 'value', parsedValue: decodeElementString(hex) ?? hex }
    : { kind: 'error', errorText: 'Not an EPC. Scan again, or check the parser.' };
});

function decodeElementString(hex: string): string | null {
  const partition = (parseInt(hex.slice(2, 4), 16) >> 2) & 0b111;
  if (hex.length !== EPC_96_DIGIT_COUNT || partition === INVALID_PARTITION) return null;
  return ELEMENT_STRING_DECODERS[hex.slice(0, 2)]?.(hex) ?? null;
}
