export const LOOPBACK_HOST = '127.0.0.1';
export const TCP_ADAPTER_PORT = 4001;
export const RELAY_PORT = 4002;
export const RELAY_URL = `ws://${LOOPBACK_HOST}:${RELAY_PORT}`;
