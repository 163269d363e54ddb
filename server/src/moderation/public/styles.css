/* The colours are those of LOOK.md. */
:root {
  color-scheme: light dark;
  --background: #f7f7f7;
  --surface: #ffffff;
  --fill: #ebebef;
  --separator: rgb(0 0 0 / 16%);
  --text: #1c1c1e;
  --secondary-text: #616166;
  --accent: #0062cc;
  --accent-fill: #e3eefb;
  --success: #1f7527;
  --success-fill: #e4f3e2;
  --warning: #8a4b00;
  --warning-fill: #fdf0dc;
  --danger: #c4161c;
  --danger-fill: #fce8e8;
  --on-solid: #ffffff;
  --paper: #f0ece6;
  --ink: #2b2520;
  --secondary-ink: #63584c;
  --vermilion: #a83a24;
  --serif: 'Noto Serif SC', 'Noto Serif CJK SC', 'Songti SC', serif;
}

:root:lang(ja) {
  --serif: 'Noto Serif JP', 'Noto Serif CJK JP', 'Hiragino Mincho ProN', 'Yu Mincho', serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131315;
    --surface: #1f1f22;
    --fill: #2b2b2f;
    --separator: rgb(255 255 255 / 16%);
    --text: #f2f2f4;
    --secondary-text: #aaaab1;
    --accent: #69adff;
    --accent-fill: #172b44;
    --success: #6cc774;
    --success-fill: #1a301d;
    --warning: #f2b763;
    --warning-fill: #382a13;
    --danger: #ff8379;
    --danger-fill: #3d1d1b;
    --on-solid: #0d0d0f;
    --paper: #d6cfc3;
    --ink: #231e19;
    --secondary-ink: #544a3f;
  }
}

/* Base */

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
button,
input {
  font: inherit;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
h1 {
  font: 600 1.5rem/1.42 var(--serif);
}
h1,
.empty-state {
  text-wrap: balance;
  word-break: auto-phrase;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.column {
  max-width: 46rem;
  margin-inline: auto;
}
main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px 16px 64px;
}
time,
.footnote {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.bullets {
  display: grid;
  gap: 6px;
  padding-inline-start: 1.25em;
  list-style: disc;
  font-size: 0.9375rem;
}

/* Header */

.site-header {
  border-bottom: 1px solid var(--separator);
  background: var(--surface);
}
.site-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 6px 8px 6px 16px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-inline-end: auto;
  font-family: var(--serif);
  font-weight: 600;
}
.brand-name {
  font-size: 1.25rem;
}
.brand-seal {
  padding: 1px 5px;
  border-radius: 3px;
  background: var(--vermilion);
  color: #ffffff;
  font-size: 0.75rem;
}
.moderator-name {
  padding-inline: 8px;
  color: var(--secondary-text);
  font-size: 0.875rem;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
}
.tabs a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 5px;
  min-height: 44px;
  padding-inline: 16px;
  color: var(--secondary-text);
  font-size: 0.9375rem;
  text-decoration: none;
  outline-offset: -2px;
}
.tabs a:hover {
  color: var(--text);
}
.tabs a[aria-current] {
  box-shadow: inset 0 -2px var(--accent);
  color: var(--accent);
  font-weight: 600;
}
.queue-length {
  min-width: 1.25rem;
  padding-inline: 5px;
  border-radius: 1rem;
  background: var(--danger);
  color: var(--on-solid);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.25rem;
  text-align: center;
}

/* Controls */

.button,
.text-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  border: 1px solid transparent;
  border-radius: 10px;
  text-decoration: none;
  cursor: pointer;
}
.button {
  padding-inline: 20px;
  font-weight: 600;
}
.text-button {
  padding-inline: 7px;
  background: none;
  color: var(--accent);
  font-size: 0.875rem;
}
.button:hover {
  filter: brightness(0.94);
}
.text-button:hover {
  text-decoration: underline;
}
.button:active,
.text-button:active,
.tabs a:active {
  opacity: 0.6;
}
.solid-accent {
  background: var(--accent);
  color: var(--on-solid);
}
.solid-success {
  background: var(--success);
  color: var(--on-solid);
}
.solid-danger {
  background: var(--danger);
  color: var(--on-solid);
}
.outline-accent {
  border-color: var(--separator);
  background: var(--surface);
  color: var(--accent);
}
.outline-danger {
  border-color: var(--separator);
  background: var(--surface);
  color: var(--danger);
}
label {
  display: grid;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}
label input {
  width: 100%;
  min-height: 44px;
  padding-inline: 12px;
  border: 1px solid var(--secondary-text);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font-size: 1rem;
  font-weight: 400;
}
label input:focus-visible {
  outline-offset: -1px;
}

/* Banners and badges */

.banner {
  padding: 12px 16px;
  border-radius: 10px;
  font-size: 0.9375rem;
}
.badge {
  flex: none;
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.tone-accent {
  background: var(--accent-fill);
  color: var(--accent);
}
.tone-success {
  background: var(--success-fill);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-fill);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-fill);
  color: var(--danger);
}

/* Sections */

.section-heading h1 {
  margin-bottom: 4px;
}
.section-heading p,
.empty-state p,
p.list-end {
  color: var(--secondary-text);
  font-size: 0.9375rem;
}
.rules {
  margin-block: -10px;
}
.rules summary {
  width: fit-content;
  color: var(--accent);
  font-size: 0.9375rem;
  line-height: 44px;
  cursor: pointer;
}
.rules .bullets {
  margin-bottom: 14px;
}
.list-end {
  align-self: center;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 48px;
  text-align: center;
}
.empty-state h2 {
  font: 600 1.25rem/1.42 var(--serif);
}
.empty-state .button {
  margin-top: 12px;
}
.emblem {
  width: 128px;
  height: 128px;
  margin: 0 auto 8px;
}
.panel {
  display: grid;
  gap: 16px;
  align-self: center;
  width: 100%;
  max-width: 26rem;
  padding: 24px;
  border: 1px solid var(--separator);
  border-radius: 12px;
  background: var(--surface);
}
.panel h1 {
  font-size: 1.25rem;
  text-align: center;
}
.panel .emblem {
  margin-bottom: 0;
}
.removed-nickname {
  padding: 12px;
  border-radius: 10px;
  background: var(--fill);
  font-weight: 600;
  text-align: center;
}

/* Shares */

.card {
  overflow: hidden;
  border: 1px solid var(--separator);
  border-radius: 12px;
  background: var(--surface);
}
.card-body {
  display: grid;
  gap: 10px;
  padding: 16px;
}
.card-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}
.card-heading h2 {
  font-size: 1.0625rem;
}
.public-text {
  font-size: 1.0625rem;
  white-space: pre-wrap;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.bird {
  padding: 3px 10px;
  border-radius: 4px;
  background: var(--paper);
  color: var(--ink);
  font: 0.9375rem/1.55 var(--serif);
}
.bird i {
  color: var(--secondary-ink);
  font-family: 'EB Garamond', Garamond, Georgia, serif;
  font-size: 0.8125rem;
}
.action-strip {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  padding: 8px 16px;
  background: var(--fill);
}
.removal-link {
  margin-inline-start: -8px;
  color: var(--secondary-text);
}
.decisions {
  display: flex;
  flex: 1;
  justify-content: flex-end;
  gap: 8px;
}
.decisions .button {
  width: 100%;
  min-width: 5.5rem;
  white-space: nowrap;
}

/* After a decision the next share takes the same position. The second half of a double click must not decide it. */
.notice ~ .card .decisions {
  animation: ignore-clicks 600ms;
}
@keyframes ignore-clicks {
  from,
  to {
    pointer-events: none;
  }
}

/* Audit log */

.audit-log li {
  display: grid;
  gap: 4px;
  padding: 12px 16px;
}
.audit-log li + li {
  border-top: 1px solid var(--separator);
}
.audit-subject {
  display: flex;
  align-items: baseline;
  gap: 8px;
  font-weight: 600;
}
.audit-excerpt {
  overflow: hidden;
  font-size: 0.9375rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.erased {
  color: var(--secondary-text);
  font-weight: 400;
}

/* On a phone, rows run from edge to edge, as in the app. */
@media (max-width: 30rem) {
  main {
    padding-top: 16px;
  }
  .brand-name {
    font-size: 1.0625rem;
  }
  .moderator-name {
    display: none;
  }
  .tabs a {
    flex: auto;
    padding-inline: 6px;
  }
  .card {
    margin-inline: -16px;
    border-inline: 0;
    border-radius: 0;
  }
  .panel {
    padding: 20px 16px;
  }
  .decisions form:not(:only-child) {
    flex: 1;
  }
  .decisions .button {
    padding-inline: 10px;
  }
}
