/* Design tokens and the elements that every server-rendered page uses. */

@font-face {
  font-family: 'Barlow Semi Condensed';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/BarlowSemiCondensed-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f4f5f7;
  --surface: #ffffff;
  --surface-inset: #e9ebef;
  --border: #dde1e7;
  --text: #14181f;
  --text-subtle: #59626f;
  --accent: #d1261c;
  --on-accent: #ffffff;
  --accent-text: #bd2118;
  --warning: #8a5200;
  --warning-fill: #fff2d6;
  --success: #13733a;
  --success-fill: #e2f5e9;
  --info: #1b5fc9;
  --info-fill: #e6effd;
  --phase-box-set: #59626f;
  --phase-wire-run: #1b5fc9;
  --phase-trimmed: #a85b00;
  --phase-done: #13733a;
  --heading-font: 'Barlow Semi Condensed', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1216;
    --surface: #191d24;
    --surface-inset: #262b34;
    --border: #2c323c;
    --text: #f3f5f8;
    --text-subtle: #9fa8b5;
    --accent: #db2f24;
    --accent-text: #ff7d72;
    --warning: #f7bb4f;
    --warning-fill: #362a10;
    --success: #55d187;
    --success-fill: #12301e;
    --info: #79aeff;
    --info-fill: #15273f;
    --phase-box-set: #9fa8b5;
    --phase-wire-run: #79aeff;
    --phase-trimmed: #f7bb4f;
    --phase-done: #55d187;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Inter,
    Roboto,
    Arial,
    sans-serif;
}

h1,
h2,
h3 {
  margin: 0;
  font-family: var(--heading-font);
  font-weight: 600;
  line-height: 1.15;
}

h1 {
  font-size: 34px;
}

p {
  margin: 0;
}

a {
  color: var(--accent-text);
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 1px;
}

input,
select,
textarea {
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid color-mix(in srgb, var(--text-subtle) 70%, var(--surface));
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  margin: 0;
  accent-color: var(--accent);
}

input[readonly] {
  border-color: transparent;
  background: var(--surface-inset);
}

::placeholder {
  color: var(--text-subtle);
}

textarea {
  resize: vertical;
}

strong {
  font-weight: 600;
}

[aria-invalid] {
  border-color: var(--warning);
}

.stack {
  display: grid;
  gap: 16px;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.label {
  color: var(--text-subtle);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.subtle {
  color: var(--text-subtle);
  font-size: 14px;
}

.field-error {
  color: var(--warning);
  font-size: 14px;
  font-weight: 600;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.text-link {
  justify-self: center;
  padding: 12px;
  font-weight: 600;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--warning-fill);
  color: var(--warning);
  font-weight: 600;
}

.notice.success {
  background: var(--success-fill);
  color: var(--success);
}

.notice.info {
  background: var(--info-fill);
  color: var(--info);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 18px;
  border: 0;
  border-radius: 14px;
  background: var(--surface-inset);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.94);
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.button:active {
  opacity: 0.7;
}

.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font: 600 26px var(--heading-font);
}

.account-page {
  display: grid;
  gap: 20px;
  max-width: 420px;
  margin: 8vh auto;
  padding: 16px;
  overflow-wrap: anywhere;
}

.account-page .button {
  min-height: 54px;
}

.account-page > .subtle {
  text-align: center;
}
