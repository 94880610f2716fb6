import { createTestDecoder, ERROR } from '../../../../test/support/devices/createTestDecoder';

const formatStable = (weight: string, unit = 'kg') => `ST,GS,+  ${weight}${unit}`;
const formatUnstable = (weight: string) => `US,GS,+  ${weight}kg`;

/** Sends `lines` at `intervalMs`. */
function sendStream(lines: string[], intervalMs: number, deviceFields = {}) {
  const scale = createTestDecoder({ parser: 'weight', ...deviceFields });
  for (const line of lines) {
    scale.sendLines(line);
    scale.clock.advanceByMs(intervalMs);
  }
  return scale;
}

describe('a streaming scale', () => {
  test('posts once when it settles, even if the load then changes', () => {
    const lines = [
      formatStable('0.000'),
      formatUnstable('1.320'),
      formatStable('1.500'),
      formatUnstable('1.700'),
      formatStable('2.000'),
    ];
    expect(sendStream(lines, 100).listOutcomes()).toEqual(['1.500']);
  });

  test.each([formatStable('0.000'), formatUnstable('0.000')])(
    'posts again after %s',
    (zeroLine) => {
      const lines = [formatStable('1.500'), zeroLine, formatStable('1.500')];
      expect(sendStream(lines, 100).listOutcomes()).toEqual(['1.500', '1.500']);
    },
  );

  test('does not post the end of a line that began before the connection', () => {
    const scale = createTestDecoder({ parser: 'weight' });
    scale.decoder.start();

    scale.sendLines('29.07 kg', 'S S     129.50 kg');

    expect(scale.listOutcomes()).toEqual(['129.50']);
  });

  test('is still a stream at exactly one line a second', () => {
    expect(sendStream(Array(3).fill(formatStable('1.500')), 1000).listOutcomes()).toEqual([
      '1.500',
    ]);
  });

  test('reports an overload once and posts the next weight', () => {
    const lines = [...Array(50).fill('OL,+9999999E+19'), formatStable('1.500')];
    expect(sendStream(lines, 100).listOutcomes()).toEqual([ERROR, '1.500']);
  });

  test('reports another unit once for each load', () => {
    const lines = ['0.000', '1.500', '1.500', '0.000', '2.000', '2.000'].map((weight) =>
      formatStable(weight, 'lb'),
    );
    expect(sendStream(lines, 100).listOutcomes()).toEqual([ERROR, ERROR]);
  });
});

describe('the print key', () => {
  test('posts every press, also of the same weight and of zero', () => {
    const lines = ['1.500', '1.500', '0.000'].map((weight) => formatStable(weight));
    expect(sendStream(lines, 1001).listOutcomes()).toEqual(['1.500', '1.500', '0.000']);
  });

  test('reports each press on an unstable weight', () => {
    const lines = [formatUnstable('1.400'), formatUnstable('1.450'), formatStable('1.500')];
    expect(sendStream(lines, 2000).listOutcomes()).toEqual([ERROR, ERROR, '1.500']);
  });
});

test('a scale in keyboard mode gives an outcome for every line at once', () => {
  const { decoder, listOutcomes } = createTestDecoder({ kind: 'keyboard', parser: 'weight' });
  [formatStable('0.000'), formatUnstable('1.400')].forEach((line) => decoder.pushText(line));
  expect(listOutcomes()).toEqual(['0.000', ERROR]);
});

test('a polled scale posts a load once although its answers are over a second apart', () => {
  const lines = ['0.000', '0.000', '1.500', '1.500', '0.000', '2.000'].map((weight) =>
    formatStable(weight),
  );
  expect(sendStream(lines, 1050, { pollCommand: 'SI' }).listOutcomes()).toEqual(['1.500', '2.000']);
});

test('a weight in another unit is an error that names both', () => {
  const { readings } = sendStream([formatStable('3.000', 'lb')], 0);
  expect(readings).toMatchObject([
    { errorText: expect.stringMatching(/lb.*kg/), receivedUnit: 'lb' },
  ]);
});

test('the unit is reported beside the value', () => {
  const { readings } = sendStream(['S S      18.45 kg'], 0);
  expect(readings).toMatchObject([{ parsedValue: '18.45', unit: 'kg' }]);
});
