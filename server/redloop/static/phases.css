.phase {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}
.phase-ring {
  /* The color of the empty quarters. */
  --border: color-mix(in srgb, var(--text-subtle) 32%, var(--surface));
  flex: none;
  width: 26px;
  height: 26px;
}
.phase-bar {
  display: block;
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--border);
}
.phase-bar rect {
  fill: var(--border);
  stroke: var(--surface);
  stroke-width: 2;
}
.phase-bar .box_set {
  fill: var(--phase-box-set);
}
.phase-bar .wire_run {
  fill: var(--phase-wire-run);
}
.phase-bar .trimmed {
  fill: var(--phase-trimmed);
}
.phase-bar .done {
  fill: var(--phase-done);
}

/* A sheet image under an SVG of pins. Plans stay on white, so pins keep the light colors. */
.plan {
  --surface: #ffffff;
  --border: #c5cbd4;
  --phase-box-set: #59626f;
  --phase-wire-run: #1b5fc9;
  --phase-trimmed: #a85b00;
  --phase-done: #13733a;
  position: relative;
  background: #ffffff;
}
.plan > img {
  display: block;
  width: 100%;
  height: auto;
}
.plan.snapshot {
  aspect-ratio: 5 / 3;
  border-bottom: 1px solid #dde1e7;
}
.plan-overlay {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  filter: drop-shadow(0 1px 1.5px #0006);
}
.pin {
  transform: translate(-11px, -11px);
}
