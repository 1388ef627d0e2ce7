/* The colour variables come from pageTheme.ts. */

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  font-display: swap;
  src: url('regular.ttf');
}

@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  font-display: swap;
  src: url('semibold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 36rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 12px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 'IBM Plex Sans',
    sans-serif;
}

h1,
h2,
b,
dd {
  font-weight: 600;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);

  &:active {
    opacity: 0.7;
  }
}

svg {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--textMuted);

  & img {
    border-radius: 25%;
  }

  & b {
    margin-right: 4px;
    color: var(--text);
  }
}

footer {
  margin-top: auto;
  padding: 12px 4px;
  color: var(--textMuted);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

#offline-notice {
  position: sticky;
  top: 12px;
  z-index: 1;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
}

#announcement {
  position: absolute;
  clip-path: inset(50%);
}

.message {
  display: grid;
  gap: 12px;
  max-width: 26rem;
  margin: auto auto 0;
  padding: 16px;
  text-align: center;
  text-wrap: balance;

  & p {
    color: var(--textMuted);
  }
}

.watch {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;

  & h1 {
    padding: 4px 4px 0;
  }
}

@media (min-width: 52rem) {
  body {
    gap: 24px;
    max-width: 68rem;
    padding: 24px 32px 8px;
  }

  h1 {
    font-size: 2.5rem;
  }

  .watch {
    grid-template: auto auto 1fr / minmax(0, 2fr) minmax(0, 3fr);
    align-items: start;
    gap: 16px 24px;
  }

  .chart {
    grid-area: 1 / 2 / -1;
  }
}
