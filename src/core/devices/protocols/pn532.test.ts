import { hexToBytes } from '@noble/hashes/utils.js';
import { createType2Tag, FakePn532 } from '../../../../dev/fakes/devices/FakePn532';
import { createTestDecoder, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { formatHex } from '../bytes';
import { encodePn532Frame, PN532_RESPONSE_TIMEOUT_MS } from './support/Pn532Link';

const UID = '0416C6C2D73881';
const BIN_42_MEMORY = 'E1101200030DD101095402656E42494E2D3432FE';
const BIN_42 = { kind: 'text', payload: 'BIN-42' } as const;
const SETTLE_MS = 3 * PN532_RESPONSE_TIMEOUT_MS;
const { signal } = new AbortController();

function connectReader(parser = 'rawLine') {
  const chip = new FakePn532((bytes) => reader.decoder.pushBytes(bytes));
  const reader = createTestDecoder(
    { protocol: 'pn532', parser },
    { onWrite: (bytes) => chip.receiveBytes(bytes) },
  );
  reader.decoder.start();
  const waitForPolls = () => reader.clock.advanceByMsAsync(SETTLE_MS);
  /** Presents `tag` to a pending operation. Resolves to its result or its error message. */
  async function completeOperation(operation, tag) {
    const outcome = operation.catch((error) => error.message);
    chip.presentTag(tag);
    await waitForPolls();
    return outcome;
  }
  return { ...reader, chip, tagAccess: reader.decoder.tagAccess, waitForPolls, completeOperation };
}

describe('frames', () => {
  const vectors = listReaderVectors('pn532');

  test.each(vectors.filter(({ expected }) => expected.data))(
    'encodes $id',
    ({ inputHex, expected }) => {
      expect(formatHex(encodePn532Frame([...hexToBytes(expected.data)]))).toBe(inputHex);
    },
  );

  test.each(vectors)('takes a value from $id only if it holds a UID', ({ inputHex, expected }) => {
    const { sendHex, listOutcomes } = createTestDecoder({ protocol: 'pn532' });
    sendHex(inputHex);
    expect(listOutcomes()).toEqual(expected.uid ? [expected.uid] : []);
  });

  test('ignores a target with a bad checksum', () => {
    const { sendHex, readings } = createTestDecoder({ protocol: 'pn532' });
    sendHex('0000FF0FF1D54B0101004400070416C6C2D738816200');
    expect(readings).toEqual([]);
  });
});

describe('polling', () => {
  test('posts a UID once each time that the tag is presented', async () => {
    const { chip, waitForPolls, listOutcomes } = connectReader();
    for (let presentationIndex = 0; presentationIndex < 2; presentationIndex++) {
      chip.presentTag(createType2Tag());
      await waitForPolls();
      chip.removeTag();
      await waitForPolls();
    }
    expect(listOutcomes()).toEqual([UID, UID]);
  });

  test('posts the NDEF text with the NDEF parser', async () => {
    const { chip, waitForPolls, listOutcomes } = connectReader('ndefText');
    chip.presentTag(createType2Tag(BIN_42_MEMORY));
    await waitForPolls();
    expect(listOutcomes()).toEqual(['BIN-42']);
  });

  test('reports an empty tag once with the NDEF parser', async () => {
    const { chip, waitForPolls, listOutcomes } = connectReader('ndefText');
    chip.presentTag(createType2Tag());
    await waitForPolls();
    expect(listOutcomes()).toEqual([ERROR]);
  });

  test('leaves no timer after dispose', async () => {
    const { decoder, clock, waitForPolls } = connectReader();
    await waitForPolls();
    decoder.dispose();
    await clock.advanceByMsAsync(0);
    expect(clock.pendingTimerCount).toBe(0);
  });
});

describe('NDEF access', () => {
  test.each([
    ['a text', BIN_42, undefined],
    ['a link', { kind: 'uri', payload: 'https://example.com/a' }, undefined],
    ['a text that fills the tag', { kind: 'text', payload: 'x'.repeat(130) }, undefined],
    [
      'a text with a three-byte length',
      { kind: 'text', payload: 'x'.repeat(300) },
      'E1103E000300FE',
    ],
  ])('reads back %s', async (_name, record, memoryHex) => {
    const { tagAccess, completeOperation } = connectReader();
    const tag = createType2Tag(memoryHex);
    await completeOperation(tagAccess.writeNdef(record, signal), tag);
    expect(await completeOperation(tagAccess.readNdef(signal), tag)).toEqual([record]);
  });

  test('does not post the tag that answers an operation', async () => {
    const { tagAccess, completeOperation, readings } = connectReader();
    await completeOperation(tagAccess.readNdef(signal), createType2Tag());
    expect(readings).toEqual([]);
  });

  test.each([
    ['Too long for this tag', 'x'.repeat(131), undefined],
    ['Tag is read-only', 'A', 'E110120F0300FE'],
    ['Tag is not formatted for NDEF', 'A', '00000000'],
  ])('refuses with "%s" and changes nothing', async (errorText, payload, memoryHex) => {
    const { tagAccess, completeOperation } = connectReader();
    const tag = createType2Tag(memoryHex);
    const outcome = await completeOperation(
      tagAccess.writeNdef({ kind: 'text', payload }, signal),
      tag,
    );
    expect([outcome, tag.memory]).toEqual([errorText, createType2Tag(memoryHex).memory]);
  });

  test('leaves an empty message when the tag is removed during a write', async () => {
    const { tagAccess, completeOperation } = connectReader();
    const tag = { ...createType2Tag(BIN_42_MEMORY), remainingWriteCount: 2 };
    const writeOperation = tagAccess.writeNdef({ kind: 'text', payload: 'Another bin' }, signal);
    expect(await completeOperation(writeOperation, tag)).toBe('Write failed, hold tag steady');
    expect(await completeOperation(tagAccess.readNdef(signal), tag)).toEqual([]);
  });

  test('ends a waiting operation on abort', async () => {
    const controller = new AbortController();
    const readOperation = connectReader().tagAccess.readNdef(controller.signal);
    controller.abort();
    await expect(readOperation).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('reports a reader that does not answer', async () => {
    const { decoder, clock } = createTestDecoder({ protocol: 'pn532' });
    decoder.start();
    const errorCode = decoder.tagAccess.readNdef(signal).catch((error) => error.code);
    await clock.advanceByMsAsync(SETTLE_MS);
    expect(await errorCode).toBe('readerUnavailable');
  });
});
