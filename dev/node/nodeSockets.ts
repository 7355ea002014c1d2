import type { Sockets } from "@/adapters/common/dlna/sockets";
import { createSocket } from "node:dgram";
import { connect, createServer } from "node:net";

export const NODE_SOCKETS: Sockets = {
  connectTcp: (endpoint) => connect(endpoint),
  createTcpServer: (onConnection) => createServer(onConnection),
  createUdpSocket: () => createSocket("udp4"),
};
