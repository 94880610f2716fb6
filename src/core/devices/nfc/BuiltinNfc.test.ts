import {
  createTestDeviceManager,
  READER_ID,
} from '../../../../test/support/devices/createTestDeviceManager';
import { encodeNdefMessage } from '../ndef/ndefMessage';

const BIN_RECORD = { kind: 'text', payload: 'BIN-42' };
const startNfc = (parser, arrange) =>
  createTestDeviceManager({ kind: 'builtinNfc', parser }, { arrange });
const startIphoneNfc = () => startNfc('hexUid', ({ nfc }) => (nfc.readsOnRequestOnly = true));

/** Starts an NDEF action of Device detail and taps the tag. */
function runActionWithTag({ devices, nfc }, action) {
  const result = action(devices.getTagAccess(READER_ID), new AbortController().signal);
  nfc.presentTag();
  return result;
}
const writeBinRecord = (tagAccess, signal) => tagAccess.writeNdef(BIN_RECORD, signal);
const readRecords = (tagAccess, signal) => tagAccess.readNdef(signal);

describe('reads into the page', () => {
  test.each([
    ['hexUid', '04A1B2C3D4E580'],
    ['rawLine', '04A1B2C3D4E580'],
    ['ndefText', 'BIN-42'],
  ])('the parser %s gives %s', async (parser, expected) => {
    const { nfc, listValues } = await startNfc(parser);
    nfc.tag.message = encodeNdefMessage([BIN_RECORD]);

    nfc.presentTag();

    expect(listValues()).toEqual([expected]);
  });

  test('an empty tag is an error for ndefText', async () => {
    const { nfc, readings } = await startNfc('ndefText');

    nfc.presentTag();

    expect(readings).toMatchObject([
      { kind: 'error', errorText: expect.stringMatching(/^Nothing to read/) },
    ]);
  });

  test('a changed parser applies to the next tag', async () => {
    const { nfc, updateReader, listValues } = await startNfc('ndefText');

    await updateReader({ parser: 'hexUid' });
    nfc.presentTag();

    expect(listValues()).toEqual([nfc.tag.uid]);
  });
});

describe('NDEF actions', () => {
  test('a written text is read back', async () => {
    const context = await startNfc('hexUid');

    await runActionWithTag(context, writeBinRecord);
    const records = await runActionWithTag(context, readRecords);

    expect(records).toEqual([BIN_RECORD]);
  });

  test('a tag that answers an action is not posted', async () => {
    const context = await startNfc('hexUid');

    await runActionWithTag(context, writeBinRecord);
    await runActionWithTag(context, readRecords);

    expect(context.readings).toEqual([]);
  });

  test.each([
    [{ isReadOnly: true }, 'readOnly'],
    [{ capacityBytes: 8 }, 'tooLarge'],
    [{ isRemovedDuringWrite: true }, 'writeFailed'],
    [{ isFormatted: false }, 'notNdef'],
  ])('a write to a tag with %j fails with %s', async (fault, code) => {
    const context = await startNfc('hexUid', ({ nfc }) => Object.assign(nfc.tag, fault));

    await expect(runActionWithTag(context, writeBinRecord)).rejects.toMatchObject({ code });
  });

  test('tags are posted again after a cancelled action', async () => {
    const { devices, nfc, listValues } = await startNfc('hexUid');
    const controller = new AbortController();
    const read = devices.getTagAccess(READER_ID).readNdef(controller.signal);
    controller.abort();
    await expect(read).rejects.toMatchObject({ code: 'cancelled' });

    nfc.presentTag();

    expect(listValues()).toEqual([nfc.tag.uid]);
  });
});

describe('availability', () => {
  test('without a chip the device has no NDEF actions and is not lost', async () => {
    const { devices, getStatus } = await startNfc('hexUid', ({ nfc }) => nfc.setState('absent'));

    expect(getStatus()).toMatchObject({ failure: 'nfcAbsent', isLost: false });
    expect(devices.getTagAccess(READER_ID)).toBeNull();
  });

  test('the device connects when NFC is switched on', async () => {
    const { nfc, getStatus, flushPromises } = await startNfc('hexUid', ({ nfc }) =>
      nfc.setState('off'),
    );
    expect(getStatus().failure).toBe('nfcOff');

    nfc.setState('on');
    await flushPromises();

    expect(getStatus().state).toBe('connected');
  });
});

describe('where tags are read only on request', () => {
  test('"Scan tag" is offered only while the device is connected', async () => {
    const { devices } = await startIphoneNfc();
    expect(devices.store.getState().canScanTag).toBe(true);

    devices.disconnectDevice(READER_ID);

    expect(devices.store.getState().canScanTag).toBe(false);
  });

  test('only a requested tag is posted, once for a double press', async () => {
    const { devices, nfc, listValues } = await startIphoneNfc();
    nfc.presentTag();

    const requests = [devices.scanTag(), devices.scanTag()];
    nfc.presentTag();
    await Promise.all(requests);

    expect(listValues()).toEqual([nfc.tag.uid]);
  });

  test('closing the sheet is not an error', async () => {
    const { devices, nfc, readings } = await startIphoneNfc();

    const request = devices.scanTag();
    nfc.dismissSheet();
    await request;

    expect(readings).toEqual([]);
  });

  test('a removed tag is an error', async () => {
    const { devices, nfc, listValues } = await startIphoneNfc();
    nfc.tag.isRemovedDuringRead = true;

    const request = devices.scanTag();
    nfc.presentTag();
    await request;

    expect(listValues()).toEqual(['Read failed, hold tag steady']);
  });

  test('a test read requests its tag', async () => {
    const { devices, nfc, flushPromises } = await startIphoneNfc();

    devices.startTestRead(READER_ID);
    nfc.presentTag();
    await flushPromises();

    expect(devices.store.getState().testRead.reading.parsedValue).toBe(nfc.tag.uid);
  });

  test('closing the sheet ends a test read', async () => {
    const { devices, nfc, flushPromises } = await startIphoneNfc();

    devices.startTestRead(READER_ID);
    nfc.dismissSheet();
    await flushPromises();

    expect(devices.store.getState().testRead).toBeNull();
  });
});
