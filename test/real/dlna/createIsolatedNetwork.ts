import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import which from "which";

export const INTERFACE_NAME = "lan";

const ADDRESSES = { phone: "192.0.2.1/24", tv: "192.0.2.2/24" };

const runIp = (command) =>
  execFileSync(which.sync("ip"), command.split(" "), { stdio: "pipe" });

/**
 * Creates the network namespaces "phone" and "tv". A veth pair is their only link, so no packet can
 * leave them. Requires root.
 */
export const createIsolatedNetwork = () => {
  const id = randomUUID();
  const namespaces = { phone: `cuewren-phone-${id}`, tv: `cuewren-tv-${id}` };
  const createdNamespaces = [];
  const processes = [];
  const deleteNamespaces = () =>
    createdNamespaces.forEach((namespace) =>
      runIp(`netns delete ${namespace}`),
    );

  try {
    for (const namespace of Object.values(namespaces)) {
      runIp(`netns add ${namespace}`);
      createdNamespaces.push(namespace);
    }
    runIp(
      `-n ${namespaces.phone} link add name ${INTERFACE_NAME} type veth peer name ${INTERFACE_NAME} netns ${namespaces.tv}`,
    );
    for (const [host, namespace] of Object.entries(namespaces)) {
      runIp(
        `-n ${namespace} address add ${ADDRESSES[host]} dev ${INTERFACE_NAME}`,
      );
      runIp(`-n ${namespace} link set dev lo up`);
      runIp(`-n ${namespace} link set dev ${INTERFACE_NAME} addrgenmode none`);
      runIp(`-n ${namespace} link set dev ${INTERFACE_NAME} up`);
      runIp(`-n ${namespace} route add 224.0.0.0/4 dev ${INTERFACE_NAME}`);
    }
  } catch (cause) {
    deleteNamespaces();
    throw new Error(
      `The DLNA tests need iproute2 and the right to create network namespaces: ${cause}`,
    );
  }

  return {
    spawnProcess(host, command, options) {
      const child = spawn(
        "ip",
        ["netns", "exec", namespaces[host], ...command],
        options,
      );
      processes.push({ child, exit: once(child, "exit") });
      return child;
    },
    /** Packets to the TV are then discarded without a reply. */
    removeTvAddress: () =>
      runIp(`-n ${namespaces.tv} address flush dev ${INTERFACE_NAME}`),
    async destroy() {
      processes.forEach(({ child }) => child.kill("SIGKILL"));
      await Promise.all(processes.map(({ exit }) => exit));
      deleteNamespaces();
    },
  };
};
