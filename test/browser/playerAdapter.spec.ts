import { PLAYER_CONTRACT, runPlayerCase } from "../support/playerContract";
import { expect, test } from "./support/fixtures";
import { startStreamServer } from "./support/streamServer";

let streamServer;

test.beforeAll(async () => {
  streamServer = await startStreamServer();
});
test.afterAll(() => streamServer.stop());
test.beforeEach(({ page }) => page.goto("/"));

const runInPage = (page, urlPath, run) =>
  page.evaluate(
    `(${runPlayerCase})(services.createPlayer(), "${streamServer.url}/${urlPath}", ${run})`,
  );

for (const { name, fileName, run, expected } of PLAYER_CONTRACT) {
  test(`the browser player ${name}`, async ({ page }) => {
    expect(await runInPage(page, `cors/${fileName}`, run)).toEqual(expected);
  });
}

/** Keeps an AnalyserNode in `window.outputAnalyser` that receives whatever is sent to the speakers. */
const installOutputAnalyser = (page) =>
  page.evaluate(() => {
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (target) {
      if (target instanceof AudioDestinationNode)
        window.outputAnalyser = connect.call(
          this,
          new AnalyserNode(this.context, { fftSize: 4096 }),
        );
      return connect.call(this, target);
    };
  });

test("200% volume has twice the amplitude of 100%", async ({ page }) => {
  await installOutputAnalyser(page);
  const ratio = await runInPage(
    page,
    "cors/tone.flac",
    async ({ player, waitForEvent }) => {
      const measureAmplitude = async (volume) => {
        player.setVolume(volume);
        const amplitudes = [];
        while (amplitudes.length < 7) {
          const startMs = player.getPositionMs();
          await waitForEvent(({ positionMs }) => positionMs > startMs + 150);
          const samples = new Float32Array(window.outputAnalyser.fftSize);
          window.outputAnalyser.getFloatTimeDomainData(samples);
          amplitudes.push(Math.hypot(...samples));
        }
        return amplitudes.sort((first, second) => first - second)[3];
      };
      player.play();
      return (await measureAmplitude(2)) / (await measureAmplitude(1));
    },
  );

  test
    .info()
    .annotations.push({ type: "amplitude ratio", description: String(ratio) });
  expect(ratio).toBeCloseTo(2, 1);
});

test("a stream without CORS stays audible when a boost is requested", async ({
  page,
}) => {
  await installOutputAnalyser(page);
  const result = await runInPage(
    page,
    "film.mp4",
    async ({ player, waitForEvent, loadEvent }) => {
      player.setVolume(2);
      player.play();
      await waitForEvent(({ positionMs }) => positionMs > 200);
      return {
        canBoostVolume: loadEvent.info.canBoostVolume,
        // Web Audio replaces cross-origin samples with silence.
        usesWebAudio: "outputAnalyser" in window,
        decodesAudio: player.surface.webkitAudioDecodedByteCount > 0,
        volume: player.surface.muted ? 0 : player.surface.volume,
      };
    },
  );
  expect(result).toEqual({
    canBoostVolume: false,
    usesWebAudio: false,
    decodesAudio: true,
    volume: 1,
  });
});

for (const [urlPath, isSeekable] of [
  ["hls/index.m3u8", true],
  ["redirect", true],
  ["no-range/film.mp4", false],
]) {
  test(`/${urlPath} plays, with isSeekable ${isSeekable}`, async ({ page }) => {
    const info = await runInPage(
      page,
      urlPath,
      async ({ player, waitForEvent, loadEvent }) => {
        player.play();
        await waitForEvent(({ positionMs }) => positionMs > 200);
        return loadEvent.info;
      },
    );
    expect(info).toMatchObject({ isSeekable, aspectRatio: 16 / 9 });
  });
}

test("background playback publishes the title to the system's media controls", async ({
  page,
}) => {
  const title = await runInPage(page, "cors/film.mp4", ({ player }) => {
    player.setBackgroundPlayback(true);
    return navigator.mediaSession.metadata.title;
  });
  expect(title).toBe("Film");
});
