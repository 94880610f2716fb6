import { createNdefTagAccess } from './createNdefTagAccess';

test('fails a write that does not read back', async () => {
  const tag = {
    isWritable: true,
    capacityBytes: 100,
    readMessage: async () => new Uint8Array(),
    writeMessage: async () => undefined,
  };
  const tagAccess = createNdefTagAccess((_signal, action) => action(tag));
  const writing = tagAccess.writeNdef({ kind: 'text', payload: 'A' }, new AbortController().signal);
  await expect(writing).rejects.toThrow('Write failed, hold tag steady');
});
