<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cuewren for TV</title>
    <link rel="stylesheet" href="/tv/styles.css" />
    <script type="module" src="/tv/index.js"></script>
  </head>
  <body>
    <!-- The script hides this screen, so it remains where the script cannot run. -->
    <main id="unsupported-screen" class="screen backdrop">
      <p class="brand">Cuewren</p>
      <div class="centered">
        <h1>Cuewren can't start here</h1>
        <p class="lead">
          Reload this page. If that doesn't help, this TV's browser is too old:
          look for the TV by name on your phone's Cast screen.
        </p>
      </div>
    </main>

    <main id="pairing-screen" class="screen backdrop" hidden>
      <p class="brand">Cuewren</p>
      <div class="instructions">
        <h1>Ready to cast</h1>
        <ol>
          <li>Open a video in Cuewren on your phone</li>
          <li>Tap <b>Cast</b> at the top of the player</li>
          <li>Enter this TV code</li>
        </ol>
      </div>
      <section class="code-card" aria-live="polite">
        <h2>TV code</h2>
        <p id="pairing-code" data-testid="pairing-code"></p>
        <div id="pairing-spinner" class="spinner"></div>
        <p id="pairing-status"></p>
      </section>
      <p class="footnote">
        Keep your phone on the same Wi-Fi. Your files go straight to this TV.
      </p>
    </main>

    <main id="player-screen" class="screen" hidden>
      <div id="picture" class="layer"></div>
      <div id="subtitles"></div>
      <div id="buffering" class="layer centered">
        <div class="spinner" role="progressbar" aria-label="Loading"></div>
      </div>
      <header id="info-bar">
        <div class="row">
          <span id="playback-icon" role="img"></span>
          <h1 id="title" dir="auto"></h1>
          <ul id="modes"></ul>
          <p id="time"></p>
        </div>
        <div class="track"><div id="progress"></div></div>
        <ul id="key-hints"></ul>
      </header>
      <p id="notice" role="status"></p>
      <div id="autoplay-prompt" class="layer centered backdrop">
        <button type="button">Press OK to play</button>
        <p class="lead">This TV needs one press before it plays sound.</p>
      </div>
    </main>
  </body>
</html>
