.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
  background: #07131f;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
  border: 0;
}

.workbench:not(.side-by-side) iframe {
  display: none;
}

.panel {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  box-sizing: border-box;
  max-height: 55%;
  padding: 4px 16px 16px;
  overflow-y: auto;
  color: #f3f0e6;
  color-scheme: dark;
  accent-color: #ffb938;
  background: #0e2133;
  font:
    13px/1.4 IBMPlexSans_400Regular,
    sans-serif;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  min-width: 0;
  margin: 14px 0 0;
  padding: 0;
  border: 0;
}

.panel legend {
  margin-bottom: 6px;
  padding: 0;
  color: #b9c7d4;
}

.panel p {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}

.panel button {
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid #73889c;
  border-radius: 16px;
  color: inherit;
  background: none;
  font: inherit;
  cursor: pointer;
}

.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}

.panel button[aria-pressed='true'] {
  border-color: #ffb938;
  color: #07131f;
  background: #ffb938;
}

.panel-toggle {
  position: fixed;
  bottom: 55%;
  left: 0;
  z-index: 1;
  padding: 10px 3px;
  border: 0;
  border-radius: 0 8px 8px 0;
  color: #f3f0e6;
  background: #0e2133;
  font-size: 11px;
  writing-mode: vertical-rl;
}

.side-by-side {
  align-items: center;
  justify-content: safe center;
  gap: 28px;
  padding: 16px;
  overflow-x: auto;
}

.side-by-side .phone,
.side-by-side .panel {
  position: relative;
  flex: none;
  width: 390px;
  height: 100%;
  max-height: 844px;
  border-radius: 20px;
}

.side-by-side .phone {
  box-shadow: 0 0 0 6px #233d57;
}
