export const PROJECT_ID = 'demo-clubroom';
/** Rules tests use a project of their own, so that their writes fire no trigger. */
export const RULES_PROJECT_ID = 'demo-clubroom-rules';
const FUNCTIONS_REGION = 'us-central1';
export const LOOPBACK_HOST = '127.0.0.1';

/** A stack uses consecutive ports, so the app derives all of them from the port that served it. */
const PORT_NAMES = [
  'app',
  'devServer',
  'smtp',
  'auth',
  'firestore',
  'functions',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'inspector',
  // Clients reach it through the proxy at `firestore`.
  'firestoreEmulator',
] as const;

type Ports = Record<(typeof PORT_NAMES)[number], number>;

export interface Endpoints {
  host: string;
  ports: Ports;
  /** Uses `localhost` on loopback, because WebAuthn rejects an IP address as relying party. */
  appUrl: string;
  /** Also the origin of public pages. */
  devServerUrl: string;
  authUrl: string;
  firestoreUrl: string;
  /** A function's URL is `<functionsUrl>/<name>`. */
  functionsUrl: string;
  hubUrl: string;
}

/** Returns the addresses of the stack whose app is served at `appAddress` (`host:port`). */
export function getEndpoints(appAddress: string): Endpoints {
  const { hostname, port } = new URL(`http://${appAddress}`);
  const host = hostname === 'localhost' ? LOOPBACK_HOST : hostname;
  const ports = Object.fromEntries(
    PORT_NAMES.map((name, index) => [name, Number(port) + index]),
  ) as Ports;
  return {
    host,
    ports,
    appUrl: `http://${host === LOOPBACK_HOST ? 'localhost' : host}:${ports.app}`,
    devServerUrl: `http://${host}:${ports.devServer}`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    hubUrl: `http://${LOOPBACK_HOST}:${ports.hub}`,
  };
}
