import { createType2Tag } from '../../../../dev/fakes/devices/FakePn532';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { formatHex } from '../bytes';
import { openType2Tag } from './openType2Tag';

function openMemory(memory: Uint8Array) {
  return openType2Tag({
    readBlock: async (pageIndex) => memory.slice(pageIndex * 4, pageIndex * 4 + 16),
    writePage: async (pageIndex, bytes) => memory.set(bytes, pageIndex * 4),
  });
}

const vectors = listReaderVectors('type2');

test.each(vectors.filter(({ expected }) => !expected.error))(
  'reads $id',
  async ({ inputHex, expected }) => {
    const tag = await openMemory(createType2Tag(inputHex).memory);
    const ndef = formatHex(await tag.readMessage());
    expect({ writable: tag.isWritable, capacity: tag.capacityBytes, ndef }).toEqual(expected);
  },
);

test.each(vectors.filter(({ expected }) => expected.error))('refuses $id', async ({ inputHex }) => {
  await expect(openMemory(createType2Tag(inputHex).memory)).rejects.toMatchObject({
    code: 'notNdef',
  });
});

test('treats a tag with static lock bits as read-only', async () => {
  const { memory } = createType2Tag();
  memory[11] = 0xff;
  expect((await openMemory(memory)).isWritable).toBe(false);
});

test('writes around bytes that a memory control TLV reserves', async () => {
  // Reserves addresses 24 and 25.
  const { memory } = createType2Tag('E11012000203180204' + '0300FE' + '7777');
  await (await openMemory(memory)).writeMessage(Uint8Array.of(1, 2, 3));
  expect(formatHex(memory.subarray(21, 29))).toBe('03030177770203FE');
});

test('refuses a message that is longer than the tag', async () => {
  const tag = await openMemory(createType2Tag('E110120003F0').memory);
  await expect(tag.readMessage()).rejects.toMatchObject({ code: 'malformed' });
});
