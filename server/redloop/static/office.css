/* The layout and the shared components of the office pages. */

h2 { font-size: 22px; }
h3 { font-size: 20px; }
h2.label, h3.label { font-family: inherit; }
[hidden] { display: none !important; }
.visually-hidden, .skip-link:not(:focus) { position: absolute; width: 1px; height: 1px; min-height: 0; padding: 0; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }

/* Layout */
.office { display: grid; grid-template-columns: 240px minmax(0, 1fr); min-height: 100vh; background: linear-gradient(to right, #0f1216 239px, #2c323c 239px 240px, var(--background) 240px); }
.office > main { display: flex; flex-direction: column; gap: 20px; width: 100%; max-width: 1600px; padding: 32px 40px 48px; overflow-wrap: anywhere; }
.page-header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px 24px; }
.page-header .label a { color: inherit; text-underline-offset: 3px; }
.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; }
.split { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.stack { grid-template-columns: minmax(0, 1fr); align-content: start; }
.stack.compact { gap: 10px; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr) minmax(300px, 31%); align-items: start; gap: 20px; }
.columns.even { grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr)); }
.card-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(320px, 100%), 1fr)); gap: 16px; }
.field-row { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr)); align-items: start; gap: 16px; }
.narrow { width: 100%; max-width: 760px; }

/* The sidebar is dark in both color schemes. */
.sidebar { --text: #f3f5f8; --text-subtle: #9fa8b5; --surface-inset: #262b34; position: sticky; top: 0; display: flex; flex-direction: column; gap: 20px; height: 100vh; padding: 20px 16px; overflow-y: auto; color: var(--text); }
.sidebar a { color: inherit; text-decoration: none; }
.sidebar .brand { gap: 6px; padding-left: 4px; }
.sidebar nav { display: grid; gap: 2px; }
.sidebar nav a { display: flex; align-items: center; gap: 12px; min-height: 44px; padding: 0 12px; border-radius: 12px; color: #c9cfd8; font-size: 15px; white-space: nowrap; }
.sidebar nav a:hover, .sidebar nav a[aria-current], .account button:hover { background: var(--surface-inset); color: var(--text); }
.account { display: flex; align-items: center; justify-content: space-between; gap: 4px; margin-top: auto; padding-left: 12px; font-size: 14px; overflow-wrap: anywhere; }
.account span { display: block; color: var(--text-subtle); font-size: 12px; }
.account button { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border: 0; border-radius: 12px; background: none; color: inherit; cursor: pointer; }

.tabs { display: flex; flex-wrap: wrap; gap: 0 28px; margin-top: -8px; border-bottom: 1px solid var(--border); }
.tabs a { margin-bottom: -1px; padding: 11px 0; border-bottom: 2px solid transparent; color: var(--text-subtle); font-weight: 600; text-decoration: none; }
.tabs a:hover, .tabs a[aria-current] { color: var(--text); }
.tabs a[aria-current] { border-color: var(--accent); }

/* Components */
a.card, a.row { color: inherit; text-decoration: none; }
a.card:hover { border-color: var(--text-subtle); }
.card.flush { position: relative; padding: 0; overflow: auto; }
.row { display: flex; align-items: center; gap: 12px; min-height: 56px; padding: 12px 16px; outline-offset: -3px; }
.row + .row { border-top: 1px solid var(--border); }
a.row:hover, a.row[aria-current] { background: color-mix(in srgb, var(--surface-inset) 45%, var(--surface)); }
a.row[aria-current] { box-shadow: inset 3px 0 var(--accent); }
.row-body { flex: 1; min-width: 0; }
.row > .icon { color: var(--text-subtle); }
.figure { font: 600 34px/1.1 var(--heading-font); white-space: nowrap; }
.button.small { min-height: 40px; padding: 0 14px; border-radius: 12px; font-size: 14px; white-space: nowrap; }

.chip { display: inline-flex; flex: none; align-items: center; gap: 4px; padding: 3px 8px; border-radius: 8px; background: var(--surface-inset); color: var(--text-subtle); font-size: 13px; font-weight: 600; white-space: nowrap; }
.chip .icon { width: 14px; height: 14px; }
.chip.accent { background: var(--accent-fill); color: var(--accent-text); }
.chip.info { background: var(--info-fill); color: var(--info); }
.chip.success { background: var(--success-fill); color: var(--success); }
.chip.warning { background: var(--warning-fill); color: var(--warning); }

.icon-tile { display: grid; flex: none; place-items: center; width: 52px; height: 52px; border-radius: 12px; background: var(--surface-inset); color: var(--text-subtle); object-fit: cover; }
.icon-tile .icon { width: 26px; height: 26px; }
.empty-state { display: grid; justify-items: center; gap: 12px; padding: 56px 24px; text-align: center; }
.empty-state p { max-width: 46ch; font-size: 16px; }
.confirmation { width: min(440px, 100vw - 32px); color: inherit; box-shadow: 0 16px 48px #0006; }
.confirmation::backdrop { background: #0f121699; }

fieldset { min-width: 0; margin: 0; padding: 0; border: 0; }
legend { margin-bottom: 4px; padding: 0; }
.choices { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(200px, 100%), 1fr)); gap: 8px; margin-top: 10px; }
.choice { display: flex; align-items: center; gap: 12px; padding: 10px 14px; border: 1px solid var(--border); border-radius: 12px; line-height: 1.25; cursor: pointer; }
.copyable { padding: 14px; border-radius: 12px; background: var(--surface-inset); user-select: all; }
.company-logo { width: 100%; height: 112px; padding: 20px; border: 1px solid var(--border); border-radius: 12px; background: #ffffff; object-fit: contain; }
.row-link { color: inherit; font-weight: 600; text-decoration-color: var(--border); text-underline-offset: 4px; }
.row-link:hover { text-decoration-color: currentcolor; }
.task-toggle { display: grid; flex: none; place-items: center; width: 44px; height: 44px; margin: 0 -4px 0 -8px; padding: 0; border: 0; background: none; color: transparent; cursor: pointer; }
.task-toggle .icon { width: 26px; height: 26px; padding: 2px; border: 2px solid var(--text-subtle); border-radius: 8px; stroke-width: 3; }
.task-toggle:hover { color: var(--text-subtle); }
.task-toggle[aria-pressed='true'] .icon { border-color: var(--success); background: var(--success); color: var(--surface); }
.photo-grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(200px, 45%), 1fr)); gap: 12px; }
.photo-grid figure { display: grid; align-content: start; gap: 6px; margin: 0; }
.photo { display: flex; align-items: center; justify-content: center; gap: 6px; width: 100%; aspect-ratio: 4 / 3; border-radius: 12px; background: var(--surface-inset); object-fit: cover; }
.report-title { font-size: 26px; }
.attention { padding: 14px 16px; border-radius: 12px; background: var(--warning-fill); }
.attention h3 { color: var(--warning); }
audio { width: 100%; }

table { width: 100%; border-collapse: collapse; overflow-wrap: normal; }
th, td { padding: 12px 16px; text-align: left; }
thead th { color: var(--text-subtle); font-size: 12px; font-weight: 600; letter-spacing: 0.8px; text-transform: uppercase; }
tbody tr { border-top: 1px solid var(--border); }
progress { width: 100%; accent-color: var(--accent); }

/* Rendered Markdown */
.prose { line-height: 1.55; }
.prose :is(p, ul, ol, pre, table, blockquote) { margin: 0 0 12px; }
.prose :is(h1, h2, h3) { margin: 24px 0 8px; }
.prose h1 { font-size: 26px; }
.prose > :first-child { margin-top: 0; }
.prose > :last-child { margin-bottom: 0; }
.prose pre { padding: 12px; border-radius: 12px; background: var(--surface-inset); white-space: pre-wrap; }
.prose blockquote { padding-left: 14px; border-left: 3px solid var(--border); color: var(--text-subtle); }
.prose :is(th, td) { padding: 8px 12px 8px 0; overflow-wrap: anywhere; }
.multiline { white-space: pre-wrap; }

/* Phases */
.phase { display: inline-flex; align-items: center; gap: 8px; white-space: nowrap; }
.phase-ring { flex: none; width: 26px; height: 26px; }
.phase-bar { display: block; width: 100%; height: 8px; border-radius: 4px; background: var(--border); }
.phase-bar rect { fill: var(--border); stroke: var(--surface); stroke-width: 2; }
.phase-bar .box_set { fill: var(--phase-box-set); }
.phase-bar .wire_run { fill: var(--phase-wire-run); }
.phase-bar .trimmed { fill: var(--phase-trimmed); }
.phase-bar .done { fill: var(--phase-done); }

/* A sheet image under an SVG of pins. Plans stay on white, so pins keep the light colors. */
.plan { --surface: #ffffff; --border: #c5cbd4; --phase-box-set: #59626f; --phase-wire-run: #1b5fc9; --phase-trimmed: #a85b00; --phase-done: #13733a; position: relative; background: #ffffff; }
.plan > img { display: block; width: 100%; height: auto; }
.plan-overlay { position: absolute; inset: 0; width: 100%; height: 100%; filter: drop-shadow(0 1px 1.5px #0006); }
.pin { transform: translate(-11px, -11px); }

@media (max-width: 1100px) {
  .columns { grid-template-columns: minmax(0, 1fr); }
}

@media (max-width: 800px) {
  .office { display: block; background: var(--background); }
  .office > main { padding: 20px 16px 40px; }
  .sidebar { position: static; flex-flow: row wrap; align-items: center; justify-content: space-between; gap: 4px; height: auto; padding: 8px 12px; background: #0f1216; }
  .sidebar nav { display: flex; flex-wrap: wrap; order: 1; width: 100%; }
  .sidebar nav .icon, .account span { display: none; }
  .account { margin-top: 0; }
  .sidebar nav a { padding: 0 10px; font-size: 14px; }
  .tabs { column-gap: 20px; font-size: 15px; }
  a.row > span.icon-tile { display: none; }
}
