/**
 * Code, fonts and models that ship as binaries or are downloaded by the app, and so appear in no
 * JavaScript source map. `licence` names a file in scripts/licences/texts.
 */
export const NATIVE_COMPONENTS = [
  {
    name: "FFmpeg with x264 and x265 (browser build)",
    licence: "GPL-2.0-or-later",
    copyrightHolder:
      "the FFmpeg developers, the x264 and x265 projects and the ffmpeg.wasm authors",
    sourceUrl: "https://github.com/ffmpegwasm/ffmpeg.wasm",
  },
  {
    name: "FFmpeg audio codecs (browser build)",
    licence: "LGPL-2.1",
    copyrightHolder: "the FFmpeg developers",
    sourceUrl: "https://github.com/FFmpeg/FFmpeg",
  },
  {
    name: "FFmpeg and FFmpegKit (phone build)",
    licence: "LGPL-3.0",
    copyrightHolder: "the FFmpeg developers and Taner Sener",
    sourceUrl: "https://github.com/maitrungduc1410/ffmpeg-kit",
  },
  {
    name: "OpenSSL (phone build)",
    licence: "Apache-2.0",
    copyrightHolder: "The OpenSSL Project Authors",
    sourceUrl: "https://github.com/openssl/openssl",
  },
  {
    name: "whisper.cpp",
    licence: "MIT",
    copyrightHolder: "The ggml authors",
    sourceUrl: "https://github.com/ggml-org/whisper.cpp",
  },
  {
    name: "Whisper speech models",
    licence: "MIT",
    copyrightHolder: "2022 OpenAI",
    sourceUrl: "https://github.com/openai/whisper",
  },
  {
    name: "Silero VAD",
    licence: "MIT",
    copyrightHolder: "2020-present Silero Team",
    sourceUrl: "https://github.com/snakers4/silero-vad",
  },
  {
    name: "Hermes",
    licence: "MIT",
    copyrightHolder: "Meta Platforms, Inc. and affiliates.",
    sourceUrl: "https://github.com/facebook/hermes",
  },
  {
    name: "AndroidX and Media3",
    licence: "Apache-2.0",
    copyrightHolder: "The Android Open Source Project",
    sourceUrl: "https://github.com/androidx/media",
  },
  {
    name: "OkHttp",
    licence: "Apache-2.0",
    copyrightHolder: "Square, Inc.",
    sourceUrl: "https://github.com/square/okhttp",
  },
  {
    name: "HarfBuzz (browser build)",
    licence: "MIT",
    copyrightHolder: "The HarfBuzz Project Authors",
    sourceUrl: "https://github.com/harfbuzz/harfbuzz",
  },
  {
    name: "WOFF2 and Brotli (browser build)",
    licence: "MIT",
    copyrightHolder: "The WOFF2 Authors and the Brotli Authors",
    sourceUrl: "https://github.com/google/woff2",
  },
  {
    name: "Noto fonts (browser build)",
    licence: "OFL-1.1",
    copyrightHolder: "The Noto Project Authors, Google LLC and Adobe",
    sourceUrl: "https://github.com/notofonts",
  },
  {
    name: "Amiri font (browser build)",
    licence: "OFL-1.1",
    copyrightHolder: "The Amiri Project Authors",
    sourceUrl: "https://github.com/aliftype/amiri",
  },
  {
    name: "Material Icons",
    licence: "Apache-2.0",
    copyrightHolder: "Google LLC",
    sourceUrl: "https://github.com/google/material-design-icons",
  },
];
