/* 1rem is 1% of a 16:9 picture's width. Content stays inside the 5% overscan margin. */
html {
  font-size: 1vw;
}
@media (min-aspect-ratio: 16/9) {
  html {
    font-size: 1.778vh;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  overflow: hidden;
  background: black;
  color: white;
  font:
    2rem/1.35 system-ui,
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

ol,
ul {
  list-style: none;
}

.screen,
.layer {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.backdrop {
  background: var(--audioBackdrop);
}

.row {
  display: flex;
  align-items: center;
}

.centered {
  display: flex;
  height: 100%;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  text-align: center;
}

.lead {
  max-width: 60rem;
  margin-top: 2rem;
  color: var(--foregroundMuted);
}

.spinner {
  width: 5rem;
  height: 5rem;
  border: 0.5rem solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 1s linear infinite;
}

/* The delay prevents a flash while the script loads. */
#unsupported-screen .centered {
  animation: fade-in 0.3s 5s backwards;
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
