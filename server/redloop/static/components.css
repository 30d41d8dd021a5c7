/* The rows, chips and cards that office pages share. */

a.card,
a.row {
  color: inherit;
  text-decoration: none;
}
a.card:hover {
  border-color: var(--text-subtle);
}
.card.flush {
  position: relative;
  padding: 0;
  overflow: auto;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 12px 16px;
  outline-offset: -3px;
}
.row + .row {
  border-top: 1px solid var(--border);
}
a.row:hover,
a.row[aria-current] {
  background: color-mix(in srgb, var(--surface-inset) 45%, var(--surface));
}
a.row[aria-current] {
  box-shadow: inset 3px 0 var(--accent);
}
.row-body {
  flex: 1;
  min-width: 0;
}
.row > .icon {
  color: var(--text-subtle);
}
.figure {
  font: 600 34px/1.1 var(--heading-font);
  white-space: nowrap;
}
.button.small {
  min-height: 40px;
  padding: 0 14px;
  border-radius: 12px;
  font-size: 14px;
  white-space: nowrap;
}

.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--surface-inset);
  color: var(--text-subtle);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.chip .icon {
  width: 14px;
  height: 14px;
}
.chip.info {
  background: var(--info-fill);
  color: var(--info);
}
.chip.success {
  background: var(--success-fill);
  color: var(--success);
}
.chip.warning {
  background: var(--warning-fill);
  color: var(--warning);
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 12px;
  background: var(--surface-inset);
  color: var(--text-subtle);
  object-fit: cover;
}
.icon-tile .icon {
  width: 26px;
  height: 26px;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 56px 24px;
  text-align: center;
}
.empty-state p {
  max-width: 46ch;
  font-size: 16px;
  text-wrap: balance;
}
.empty-state p + * {
  margin-top: 8px;
}
.empty-state progress {
  width: 200px;
}
.confirmation {
  width: min(440px, 100vw - 32px);
  color: inherit;
  box-shadow: 0 16px 48px #0006;
}
.confirmation::backdrop {
  background: #0f121699;
}

.copyable {
  padding: 14px;
  border-radius: 12px;
  background: var(--surface-inset);
  user-select: all;
}
.company-logo {
  width: 100%;
  height: 112px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #ffffff;
  object-fit: contain;
}
.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration-color: var(--text-subtle);
  text-decoration-thickness: 1px;
  text-underline-offset: 4px;
}
.row-link:hover {
  text-decoration-color: currentcolor;
}
.task-toggle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin: 0 -4px 0 -8px;
  padding: 0;
  border: 0;
  background: none;
  color: transparent;
  cursor: pointer;
}
.task-toggle .icon {
  width: 26px;
  height: 26px;
  padding: 2px;
  border: 2px solid var(--text-subtle);
  border-radius: 8px;
  stroke-width: 3;
}
.task-toggle:hover {
  color: var(--text-subtle);
}
.task-toggle[aria-pressed='true'] .icon {
  border-color: var(--success);
  background: var(--success);
  color: var(--surface);
}
