/* The layout of the office pages. */

h2 {
  font-size: 22px;
}
h3 {
  font-size: 20px;
}
h2.label,
h3.label {
  font-family: inherit;
}
[hidden] {
  display: none !important;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.office {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(
    to right,
    #0f1216 239px,
    #2c323c 239px 240px,
    var(--background) 240px
  );
}
.office > main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 1600px;
  padding: 32px 40px 48px;
  overflow-wrap: anywhere;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}
.page-header > :first-child {
  flex: 1 1 280px;
}
.page-header .label a {
  color: inherit;
  text-underline-offset: 3px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.page-header > .actions:not(:has(*)) {
  display: none;
}
.split {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.stack {
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
}
.stack.compact {
  gap: 10px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(300px, 31%);
  align-items: start;
  gap: 20px;
}
.columns.even {
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
}
.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr));
  gap: 16px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
.narrow {
  width: 100%;
  max-width: 760px;
}

/* The sidebar is dark in both color schemes. */
.sidebar {
  --text: #f3f5f8;
  --text-subtle: #9fa8b5;
  --surface-inset: #262b34;
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 20px 16px;
  overflow-y: auto;
  color: var(--text);
}
.sidebar a {
  color: inherit;
  text-decoration: none;
}
.sidebar .brand {
  gap: 6px;
  padding-left: 4px;
}
.sidebar nav {
  display: grid;
  gap: 2px;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: #c9cfd8;
  font-size: 15px;
  white-space: nowrap;
}
.sidebar nav a:hover,
.sidebar nav a[aria-current],
.account button:hover {
  background: var(--surface-inset);
  color: var(--text);
}
.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  margin-top: auto;
  padding-left: 12px;
  font-size: 14px;
  overflow-wrap: anywhere;
}
.account span {
  display: block;
  color: var(--text-subtle);
  font-size: 12px;
}
.account button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  cursor: pointer;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 28px;
  margin-top: -8px;
  border-bottom: 1px solid var(--border);
}
.tabs a {
  margin-bottom: -1px;
  padding: 11px 0;
  border-bottom: 2px solid transparent;
  color: var(--text-subtle);
  font-weight: 600;
  text-decoration: none;
}
.tabs a:hover,
.tabs a[aria-current] {
  color: var(--text);
}
.tabs a[aria-current] {
  border-color: var(--accent);
}

@media (max-width: 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
