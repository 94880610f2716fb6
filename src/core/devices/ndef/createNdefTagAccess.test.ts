import { createNdefTagAccess } from './createNdefTagAccess';

test('fails a write that does not read back', async () => {
  const tag = {
    isWritable: true,
    capacityBytes: 100,
    readMessage: async () => new Uint8Array(),
    writeMessage: async () => undefined,
  };
  const tagAccess = createNdefTagAccess((_signal, action) => action(tag));
  const writeOperation = tagAccess.writeNdef(
    { kind: 'text', payload: 'A' },
    new AbortController().signal,
  );
  await expect(writeOperation).rejects.toThrow('Write failed, hold tag steady');
});
