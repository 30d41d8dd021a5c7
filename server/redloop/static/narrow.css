/* The office on a phone: the sidebar becomes a header. */

@media (max-width: 800px) {
  h1 {
    font-size: 28px;
  }
  .office {
    display: block;
    background: var(--background);
  }
  .office > main {
    padding: 20px 16px 40px;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    justify-content: space-between;
    gap: 4px;
    height: auto;
    padding: 8px 0 8px 8px;
    background: #0f1216;
  }
  .sidebar nav {
    display: flex;
    order: 1;
    width: calc(100% + 8px);
    margin-left: -8px;
    padding-inline: 8px;
    overflow-x: auto;
  }
  .sidebar nav .icon,
  .account p,
  .row > .icon:first-child,
  a.row > span.icon-tile {
    display: none;
  }
  .account {
    margin: 0 8px 0 0;
  }
  .tabs {
    flex-wrap: nowrap;
    column-gap: 22px;
    margin-inline: -16px;
    padding-inline: 16px;
    overflow-x: auto;
    white-space: nowrap;
  }
  .tabs a {
    margin-bottom: 0;
    outline-offset: -2px;
  }
  .empty-state {
    padding: 32px 16px;
  }
}

@media (max-width: 480px) {
  .actions:has(.button),
  .actions > .button {
    flex-grow: 1;
    gap: 8px;
  }
  .actions > .button {
    padding-inline: 12px;
  }
  /* A chip goes below the row's text, which it would otherwise squeeze. */
  .row:has(> .chip) {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr) auto;
    gap: 6px 0;
  }
  .row:has(> .chip) > :is(.icon-tile, .task-toggle) {
    grid-area: 1 / 1 / span 2;
    margin-right: 8px;
  }
  .row > :is(.row-body, .chip) {
    grid-column: 2;
    justify-self: start;
  }
  .row > .chip + .icon {
    grid-area: 1 / 3 / span 2;
  }
  .notice:has(.button),
  article > .split,
  .split:has(> p + .button) {
    flex-wrap: wrap;
  }
  .notice .button {
    width: 100%;
  }
  ::file-selector-button {
    display: block;
    margin-bottom: 8px;
  }
}
