/* Chromium 68 has no flex gap, inset or min(). The colour variables come from src/theme. */
@import "./base.css";
@import "./pairing.css";
@import "./player.css";
