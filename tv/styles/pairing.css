#pairing-screen {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 6rem;
}

.brand {
  position: absolute;
  top: 3.5rem;
  left: 4.8rem;
  padding-left: 6.2rem;
  background: url("../../assets/logo.svg") left / 6rem no-repeat;
  font-size: 2.6rem;
  font-weight: 700;
  line-height: 6rem;
}

.instructions h1 {
  margin-bottom: 3rem;
  font-size: 5rem;
  letter-spacing: -0.02em;
  line-height: 1.1;
}

.instructions li {
  margin-top: 1.6rem;
  font-size: 1.9rem;
  counter-increment: step;
}

.instructions li::before {
  display: inline-block;
  width: 3.4rem;
  margin-right: 1.4rem;
  border-radius: 50%;
  background: var(--translucentControl);
  content: counter(step);
  font-weight: 700;
  line-height: 3.4rem;
  text-align: center;
}

.code-card {
  display: flex;
  width: 41rem;
  height: 24rem;
  flex: none;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  padding: 3.2rem 2rem;
  border-radius: 2rem;
  background: var(--surface);
  color: var(--textSecondary);
  font-size: 1.7rem;
  text-align: center;
}

.code-card h2 {
  color: var(--brand);
  font-size: 2rem;
}

#pairing-code {
  color: var(--textPrimary);
  font:
    700 7rem/1 "Roboto Mono",
    Menlo,
    Consolas,
    monospace;
  letter-spacing: 0.18em;
  text-indent: 0.18em;
}

.footnote {
  position: absolute;
  bottom: 4.5rem;
  left: 6rem;
  color: var(--foregroundMuted);
  font-size: 1.6rem;
}
