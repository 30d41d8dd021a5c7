/* The Devices tab. */

.device-filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
.device-filters .field {
  flex: 1 1 138px;
}
.device-filters .field:first-child {
  flex: 3 1 260px;
}
.notice .button {
  background: var(--surface);
}

.device-table tbody :is(th, td) {
  height: 48px;
  padding-block: 0;
}
.device-table tbody th {
  font-weight: 600;
}
.device-table .row-link {
  padding-block: 14px;
}
.device-table .phase {
  vertical-align: middle;
}
.device-table .row-action {
  padding-right: 4px;
  text-align: right;
}
.device-table .row-action a {
  display: inline-block;
  padding: 12px;
  color: var(--text-subtle);
  font-size: 14px;
  font-weight: 600;
}
.device-sheets {
  max-height: 480px;
}

.device-phase .phase-ring {
  width: 52px;
  height: 52px;
}
.timeline {
  margin: 0;
  padding: 0;
}
.timeline li {
  display: grid;
  grid-template: auto 1fr / 24px minmax(0, 1fr);
  gap: 4px 14px;
}
.timeline li > svg {
  width: 24px;
  height: 24px;
  color: var(--text-subtle);
}
.timeline .rollback > svg {
  color: var(--warning);
}
.timeline li > div {
  grid-row: span 2;
}
.timeline li:not(:last-child) > div {
  padding-bottom: 24px;
}
.timeline li:not(:last-child)::after {
  width: 2px;
  margin: 0 auto 4px;
  background: var(--border);
  content: '';
}

a.review-group[aria-current] {
  border-color: var(--text);
  box-shadow: inset 0 0 0 1px var(--text);
}
.review-group .placed {
  background: var(--success-fill);
  color: var(--success);
}
.review-group :is(.ambiguous, .not_found) {
  background: var(--warning-fill);
  color: var(--warning);
}
.review-pin {
  fill: var(--phase-wire-run);
  stroke: var(--surface);
  stroke-width: 1.5;
}

#plan-viewport {
  max-height: 70vh;
}
#position-plan {
  cursor: crosshair;
}
#position-pin {
  fill: var(--accent);
  stroke: var(--surface);
  stroke-width: 3;
}
.candidate-ring {
  fill: none;
  stroke: var(--phase-wire-run);
  stroke-width: 3;
}
#zoom {
  width: 200px;
  padding: 0;
  accent-color: var(--text);
}

/* Each row wraps: the label on one line, and the other cells below it. */
@media (max-width: 700px) {
  .device-table thead,
  .device-table td:empty {
    display: none;
  }
  .device-table tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 12px;
    padding: 12px 16px;
  }
  .device-table tr:first-child {
    border-top: 0;
  }
  .device-table tbody :is(th, td) {
    height: auto;
    padding: 0;
  }
  .device-table tbody th {
    flex-basis: 100%;
    order: -1;
  }
  .device-table td {
    color: var(--text-subtle);
    font-size: 14px;
  }
  .row-number::before {
    content: 'Row ';
  }
  .device-table tr:has(.row-action) {
    position: relative;
    padding-right: 68px;
  }
  .device-table .row-action {
    position: absolute;
    top: 2px;
    right: 0;
  }
}
