import vectors from '../../fixtures/reader-vectors.json';

/** Returns the published or constructed frames of `protocols`. Each vector credits its source. */
export function listReaderVectors(...protocols: string[]) {
  return vectors.filter(({ protocol }) => protocols.includes(protocol));
}
