import type { Page } from "@playwright/test";

/** Returns a function that loops the Player's media element and measures what it currently outputs. */
export const observePlayback = async (page: Page) => {
  const measureInPage = await page.evaluateHandle(() => {
    const audioContext = new AudioContext();
    const analyser = new AnalyserNode(audioContext, {
      fftSize: 8192,
      smoothingTimeConstant: 0,
    });
    analyser.connect(audioContext.destination);
    let connectedVideo: HTMLVideoElement | null = null;

    return async () => {
      // The Player replaces its element when it switches the audio track.
      const video = document.querySelector("video");
      if (!video?.readyState) return null;
      if (video !== connectedVideo) {
        audioContext.createMediaElementSource(video).connect(analyser);
        connectedVideo = video;
      }
      video.loop = true;
      // The request is rejected if the element is released meanwhile.
      await video.play().catch(() => undefined);

      const spectrum = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(spectrum);
      const peakDecibels = Math.max(...spectrum);
      const peakFrequency =
        (spectrum.indexOf(peakDecibels) * audioContext.sampleRate) /
        analyser.fftSize;

      const canvas = new OffscreenCanvas(16, 9).getContext("2d");
      canvas.drawImage(video, 0, 0, 16, 9);
      const redValues = canvas
        .getImageData(0, 0, 16, 9)
        .data.filter((_value, index) => index % 4 === 0);

      return {
        frequency: peakDecibels > -50 ? peakFrequency : 0,
        // The test picture is colour bars, half of which contain full red.
        hasPicture: Math.max(...redValues) - Math.min(...redValues) > 200,
      };
    };
  });
  return () => measureInPage.evaluate((measureOutput) => measureOutput());
};
