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
    width: 100%;
    overflow-x: auto;
  }
  .sidebar nav .icon,
  .account p,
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
  .actions:has(> .button),
  .actions > .button {
    flex-grow: 1;
  }
  .notice:has(.button),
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
