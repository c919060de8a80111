export const BACKEND_PORT = 4000;

/** This machine's address on the local network, for a physical phone. */
export const devHost = process.env.DEV_HOST?.trim().toLowerCase() || undefined;
