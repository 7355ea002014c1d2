#subtitles {
  position: absolute;
  display: flex;
  overflow: hidden;
  flex-direction: column;
  text-align: center;
  text-shadow: 0 0.04em 0.1em black;
  white-space: pre-wrap;
  word-wrap: break-word;
}

.subtitle-row {
  display: flex;
  flex: none;
  align-items: flex-start;
  justify-content: center;
}

.sign-row {
  transition: transform 0.25s;
}

.below-info-bar .sign-row {
  transform: translateY(13.5rem);
}

.subtitle-box {
  max-width: 100%;
}

.concealed p {
  filter: blur(0.3em);
}

/* The bar is at the top, so it never covers or moves dialogue in its usual position. */
#info-bar {
  position: absolute;
  top: 3rem;
  right: 5rem;
  left: 5rem;
  padding: 1.6rem 2.2rem;
  border-radius: 1.6rem;
  background: var(--readoutBackground);
  transition:
    opacity 0.25s,
    visibility 0.25s;
}

#info-bar.dismissed {
  opacity: 0;
  visibility: hidden;
}

#playback-icon {
  width: 1.6rem;
  height: 2rem;
  flex: none;
  border: solid;
  border-width: 0 0.55rem;
}

#playback-icon.playing {
  border-width: 1rem 0 1rem 1.6rem;
  border-color: transparent currentColor;
}

#title {
  overflow: hidden;
  flex: 1;
  margin: 0 1.4rem;
  font-size: 2.4rem;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#modes,
#key-hints {
  display: flex;
  font-size: 1.5rem;
}

#modes li {
  margin-right: 0.8rem;
  padding: 0.3rem 1.1rem;
  border-radius: 2rem;
  background: var(--accent);
  color: var(--onAccent);
  font-weight: 600;
}

#time {
  margin-left: 0.8rem;
  font-size: 1.7rem;
  font-variant-numeric: tabular-nums;
}

.track {
  overflow: hidden;
  height: 0.5rem;
  margin: 1.2rem 0 1.4rem;
  border-radius: 0.25rem;
  background: var(--translucentControl);
}

#progress {
  height: 100%;
  background: var(--accent);
}

#key-hints li {
  margin-right: 2.6rem;
  color: var(--foregroundMuted);
}

kbd {
  margin-right: 0.8rem;
  padding: 0.2rem 0.8rem;
  border-radius: 0.5rem;
  background: var(--translucentControl);
  color: white;
  font: inherit;
  font-weight: 700;
}

#notice {
  position: absolute;
  top: 15.2rem;
  left: 50%;
  padding: 0.7rem 2.2rem;
  border-radius: 3rem;
  background: var(--surface);
  color: var(--textPrimary);
  font-weight: 600;
  transform: translateX(-50%);
  white-space: nowrap;
}

#autoplay-prompt button {
  padding: 1.8rem 4.5rem;
  border: 0;
  border-radius: 5rem;
  background: var(--accent);
  color: var(--onAccent);
  font: inherit;
  font-size: 3rem;
  font-weight: 700;
}
