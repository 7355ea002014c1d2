type VolumeControl = {
  /** A `volume` above 1 mutes an element whose source was loaded without CORS. */
  setVolume(volume: number): void;
  /** Starts an AudioContext that the autoplay policy created suspended. */
  resumeOutput(): void;
  release(): void;
};

/** Routes `element` through a GainNode once the volume first exceeds the element's maximum of 1. */
export const createVolumeControl = (
  element: HTMLMediaElement,
): VolumeControl => {
  let audioContext: AudioContext | undefined;
  let gainNode: GainNode | undefined;

  return {
    setVolume(volume) {
      if (volume > 1 && !audioContext) {
        audioContext = new AudioContext();
        gainNode = audioContext.createGain();
        audioContext
          .createMediaElementSource(element)
          .connect(gainNode)
          .connect(audioContext.destination);
      }
      element.volume = Math.min(volume, 1);
      if (gainNode) gainNode.gain.value = Math.max(volume, 1);
    },
    resumeOutput: () => void audioContext?.resume().catch(console.warn),
    release: () => void audioContext?.close(),
  };
};
