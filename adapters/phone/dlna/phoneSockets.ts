import TcpSockets from "react-native-tcp-socket";
import UdpSockets from "react-native-udp";

import type { Sockets } from "../../common/dlna/sockets";

/** On Android a pending connect blocks one of the library's two threads, by default without a limit. */
const CONNECT_TIMEOUT_MS = 3000;

export const PHONE_SOCKETS: Sockets = {
  connectTcp: (endpoint) =>
    new TcpSockets.Socket().connect({
      ...endpoint,
      connectTimeout: CONNECT_TIMEOUT_MS,
    }),
  createTcpServer: (onConnection) => TcpSockets.createServer(onConnection),
  createUdpSocket: () => UdpSockets.createSocket({ type: "udp4" }),
};
