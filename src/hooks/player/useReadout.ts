import { useEffect, useState } from "react";

const READOUT_TIMEOUT_MS = 700;

/** A value that is displayed over the picture while it changes. */
export type Readout = {
  label: string;
  value: string;
  /** The value's position in its range, from 0 to 1. */
  fraction: number;
  /** A readout of a gesture in progress does not time out. */
  isGestureActive?: boolean;
};

export const useReadout = (): [Readout | null, (readout: Readout) => void] => {
  const [readout, setReadout] = useState<Readout | null>(null);

  useEffect(() => {
    if (!readout || readout.isGestureActive) return;
    const timer = setTimeout(() => setReadout(null), READOUT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [readout]);

  return [readout, setReadout];
};
