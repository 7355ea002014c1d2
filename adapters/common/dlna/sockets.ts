type Endpoint = { host: string; port: number };

type ErrorCallback = (error?: Error | null) => void;

export type TcpSocket = {
  localAddress?: string;
  remoteAddress?: string;
  on(event: "data", listener: (data: Uint8Array | string) => void): unknown;
  on(event: "connect" | "end" | "close", listener: () => void): unknown;
  on(event: "error", listener: (error: Error) => void): unknown;
  write(data: string, encoding: "base64", callback: ErrorCallback): unknown;
  destroy(): unknown;
};

type TcpServer = {
  on(event: "error", listener: (error: Error) => void): unknown;
  listen(endpoint: Endpoint, callback: () => void): unknown;
  address(): unknown;
  close(): unknown;
};

export type UdpSocket = {
  on(
    event: "message",
    listener: (datagram: Uint8Array, sender: { address: string }) => void,
  ): unknown;
  on(event: "listening", listener: () => void): unknown;
  on(event: "error", listener: (error: Error) => void): unknown;
  bind(port: number): unknown;
  send(
    datagram: Uint8Array,
    offset: number,
    length: number,
    port: number,
    host: string,
    callback: ErrorCallback,
  ): void;
  close(): unknown;
};

/** The subset of Node's `net` and `dgram` that the phone's socket libraries also implement. IPv4 only. */
export type Sockets = {
  connectTcp(endpoint: Endpoint): TcpSocket;
  createTcpServer(onConnection: (socket: TcpSocket) => void): TcpServer;
  createUdpSocket(): UdpSocket;
};
