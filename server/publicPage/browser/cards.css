.card {
  overflow: hidden;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

dt,
.detail,
.distance small {
  color: var(--textMuted);
  font-size: 0.875rem;
  font-weight: 400;
}

.status {
  display: grid;
  gap: 12px;
  padding: 12px 16px;

  &.safe h2 {
    color: var(--safe);
  }

  &.caution {
    background: var(--cautionContainer);
  }

  &.caution h2 {
    color: var(--caution);
  }

  &.neutral {
    background: var(--surfaceRaised);
  }

  &.alarm {
    --textMuted: var(--onAlarmFill);
    background: var(--alarmFill);
    color: var(--onAlarmFill);
  }

  & h2 {
    display: flex;
    align-items: center;
    gap: 6px;
    font-size: 1.625rem;
  }

  & svg {
    flex: none;
    width: 1em;
    stroke: currentColor;
    stroke-width: 2.2;
  }
}

.headline,
.readings {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  column-gap: 12px;
}

.distance {
  font-size: 1.5rem;
  font-weight: 600;
  text-align: right;

  & b {
    font-size: 3.75rem;
    line-height: 1;
  }

  & small {
    display: block;
  }
}

.readings {
  padding-top: 12px;
  border-top: 1px solid color-mix(in srgb, currentColor 16%, transparent);
}

.layers {
  position: relative;
  isolation: isolate;
  aspect-ratio: 1;
  background: var(--chart-water);

  & > * {
    position: absolute;
    width: 100%;
    height: 100%;
  }
}

.shapes {
  font-weight: 600;
}

.imagery img {
  display: block;
  width: 100%;
}

.imagery-tint {
  background: var(--chart-tileTint);
  mix-blend-mode: multiply;
}

.credits {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 10px;
  padding: 4px 8px;
  font-size: 0.75rem;
  line-height: 2;
}

.anchor {
  display: grid;
  gap: 16px;
  padding: 12px 16px 16px;

  & .circle {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
  }

  & .position {
    font-size: 1.25rem;
  }
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
