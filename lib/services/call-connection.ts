export type OpenCallConnection = () => void;

export function createWebSocketConnector(_apiUrl: string): OpenCallConnection {
  return () => {};
}
