import { getPreviewUrl, isPreviewServerRunning, startPreviewServer } from './startPreviewServer';
import { LOOPBACK_HOST } from './tcp-adapter/ports';
import { startTcpAdapter } from './tcp-adapter/startTcpAdapter';

/** Returns the line to print. The preview also works without the adapter. */
async function tryStartingTcpAdapter(): Promise<string> {
  try {
    const { port } = await startTcpAdapter();
    return `echo 4006381333931 | nc -w 1 ${LOOPBACK_HOST} ${port}`;
  } catch (error) {
    return `not started: ${(error as Error).message}`;
  }
}

async function startDevServers(): Promise<void> {
  if (await isPreviewServerRunning()) {
    throw new Error(`A dev server already runs at ${getPreviewUrl()}; set PORT to start another`);
  }
  const adapterStatus = await tryStartingTcpAdapter();
  const server = await startPreviewServer('inherit');
  server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => server.kill(signal));

  console.log(`\nPreview:      ${getPreviewUrl()}\nTCP adapter:  ${adapterStatus}\n`);
}

startDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
