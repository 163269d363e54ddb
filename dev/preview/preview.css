/* The app's iframe loads this file too, so every rule is scoped to a `preview` class. */
.preview {
  color-scheme: light dark;
  --ink: light-dark(#2b2520, #ece7df);
  --secondary-ink: light-dark(#63584c, #b0a89c);
  --rule: light-dark(#d8cfc1, #413d38);
  --card: light-dark(#faf8f4, #292725);
  --selected: light-dark(#1f7527, #6cc774);

  box-sizing: border-box;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 56px;
  padding: 16px;
  overflow: auto;
  background: light-dark(#f0ece6, #1d1c1a);
  color: var(--ink);
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.preview-phone {
  width: 390px;
  max-width: calc(100vw - 48px);
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid #0e0e10;
  border-radius: 30px;
  box-shadow:
    0 0 0 1px var(--rule),
    0 18px 48px rgb(43 37 32 / 22%);
}

.preview-panel {
  display: grid;
  flex: 0 1 600px;
  gap: 16px;
}

.preview h1 {
  margin: 0 0 4px;
  font:
    32px/1.2 Georgia,
    serif;
}

.preview h1 span {
  margin-left: 6px;
  color: var(--secondary-ink);
  font-size: 16px;
}

.preview h2 {
  margin: 0 0 8px;
  color: light-dark(#a83a24, #e8917c);
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.preview p {
  margin: 0;
  color: var(--secondary-ink);
}

.preview .preview-note {
  margin-top: 6px;
  font-size: 11px;
}

.preview-inputs {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
  gap: 6px;
}

.preview-inputs button {
  display: grid;
  min-height: 44px;
  padding: 6px 12px;
  border: 1px solid var(--rule);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  line-height: 1.25;
  text-align: left;
  cursor: pointer;
}

.preview-inputs button:hover {
  border-color: var(--selected);
}

.preview-inputs button[aria-pressed='true'] {
  border-color: var(--selected);
  box-shadow: inset 0 0 0 1px var(--selected);
}

.preview-inputs button[aria-pressed='true'] strong {
  color: var(--selected);
}

.preview-inputs i {
  font-family: Georgia, serif;
  font-size: 13px;
}

.preview-inputs small {
  color: var(--secondary-ink);
  font-size: 11px;
}

.preview-microphone {
  grid-column: 1 / -1;
}

.preview-glossary {
  width: 100%;
  border-collapse: collapse;
  font-size: 13px;
}

.preview-glossary :is(td, th) {
  padding: 3px 12px 3px 0;
  border-top: 1px solid var(--rule);
  text-align: left;
  white-space: nowrap;
}

.preview-glossary td:last-child {
  color: var(--secondary-ink);
  white-space: normal;
}
