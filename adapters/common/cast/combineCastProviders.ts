import type {
  Caster,
  DlnaProvider,
  ReceiverProvider,
} from "@/src/services/caster";

type Providers = { receiver: ReceiverProvider; dlna?: DlnaProvider };

/** Discovery fails only when no TV is found, so DLNA TVs are listed while the backend is unreachable. */
export const combineCastProviders = (
  backendUrl: string,
  { receiver, dlna }: Providers,
): Caster => ({
  receiverUrl: `${backendUrl}/tv`,
  supportsDlna: dlna !== undefined,
  async discover(signal) {
    const results = await Promise.allSettled([
      receiver.discover(signal),
      dlna?.discover(signal) ?? [],
    ]);
    const devices = results.flatMap((result) =>
      result.status === "fulfilled" ? result.value : [],
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure && devices.length === 0) throw failure.reason;
    return devices;
  },
  async connect(target, signal) {
    if (target.kind === "receiver") return receiver.connect(target, signal);
    if (!dlna) throw new Error('No provider exists for target.kind "dlna"');
    return dlna.connect(target, signal);
  },
});
