/* The form controls that only office pages have. */

select {
  padding-right: 40px;
  background: var(--surface) url('select-arrow.svg') right 12px center / 20px no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
input[type='file'] {
  padding: 32px 16px;
  border-style: dashed;
  background: var(--background);
  cursor: pointer;
}
input[type='file']:optional {
  padding: 12px;
}
::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

/* The native track is white in the dark scheme, so an empty bar would look full. */
progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  background: var(--info);
}
::-moz-progress-bar {
  background: var(--info);
}
:indeterminate::-moz-progress-bar {
  background: none;
}
progress:indeterminate {
  background: linear-gradient(var(--info) 0 0) 50% / 30% no-repeat var(--border);
}
@media (prefers-reduced-motion: no-preference) {
  progress:indeterminate {
    animation: indeterminate-progress 1.4s linear infinite;
  }
}
@keyframes indeterminate-progress {
  from {
    background-position: -45%;
  }
  to {
    background-position: 145%;
  }
}

.markdown-source {
  font-family: ui-monospace, monospace;
  font-size: 14px;
}
.field-error {
  white-space: pre-line;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 4px;
  padding: 0;
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 100%), 1fr));
  gap: 8px;
  margin-top: 10px;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  line-height: 1.25;
  cursor: pointer;
}
