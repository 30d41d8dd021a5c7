/* The office's Assistant page. */

.office > main {
  padding-bottom: 0;
}
.office > main > [role='alert'] {
  position: sticky;
  top: 12px;
  z-index: 1;
}
.assistant {
  flex: 1;
}
.chat {
  display: flex;
  flex-direction: column;
  align-self: stretch;
  gap: 16px;
}
.conversation-list {
  position: sticky;
  top: 24px;
  padding-bottom: 24px;
}
.conversation-list .card {
  max-height: calc(100vh - 170px);
}

.question {
  align-self: flex-end;
  max-width: 80%;
  padding: 12px 16px;
  border-radius: 18px 18px 4px;
  background: var(--text);
  color: var(--background);
}
.chat .empty-state {
  flex: 1;
  align-content: center;
}
.suggested-question {
  justify-content: space-between;
  width: min(100%, 520px);
  padding: 12px 12px 12px 16px;
  font-weight: 400;
  text-align: left;
}

.answer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  margin-bottom: 8px;
}
.answer > div:not(:has(*)),
.thinking p:empty,
.sheet-choices:not(:has(*)) {
  display: none;
}
.answer table {
  border: 1px solid var(--border);
  border-collapse: separate;
  border-spacing: 0;
  border-radius: 16px;
  background: var(--surface);
}
.answer .prose :is(th, td) {
  padding: 10px 16px;
}
.answer thead th {
  color: inherit;
  font-size: inherit;
  letter-spacing: 0;
  text-transform: none;
}
.answer td {
  border-top: 1px solid var(--border);
}

.thinking {
  padding: 0;
}
.thinking summary {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 16px;
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}
.thinking summary::-webkit-details-marker {
  display: none;
}
.thinking .icon:first-child {
  color: var(--accent-text);
  fill: currentcolor;
}
.thinking .icon:last-child {
  margin-left: auto;
  rotate: 90deg;
}
.thinking[open] .icon:last-child {
  rotate: -90deg;
}
.thinking p {
  padding: 0 16px 14px;
}

@media (prefers-reduced-motion: no-preference) {
  [aria-busy] .thinking .icon:first-child {
    animation: pulse 0.8s alternate infinite;
  }
}
@keyframes pulse {
  to {
    opacity: 0.3;
  }
}

.question-form {
  position: sticky;
  bottom: 0;
  margin-top: auto;
  padding-bottom: 24px;
  border-radius: 16px 16px 0 0;
  background: var(--background);
}
.question-form > .card {
  padding: 12px;
}
.question-form select {
  max-width: 100%;
}
.question-form:has([value='standard']:checked) .advanced-option {
  display: none;
}
.question-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 10px;
}
.question-row textarea {
  max-height: 200px;
  padding-block: 12px;
  background: var(--background);
  field-sizing: content;
  resize: none;
}

.mode-switch {
  display: flex;
  padding: 4px;
  border-radius: 12px;
  background: var(--surface-inset);
}
.mode-switch label {
  position: relative;
  padding: 10px 20px;
  border-radius: 9px;
  color: var(--text-subtle);
  font-size: 14px;
  font-weight: 600;
}
.mode-switch label input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.mode-switch label:has(:checked) {
  background: var(--surface);
  color: var(--text);
}
.mode-switch label:has(:focus-visible) {
  outline: 2px solid var(--text);
}

.sheet-choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  max-height: 120px;
  overflow-y: auto;
}
.sheet-choices label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px 0 10px;
  border: 1px solid var(--border);
  border-radius: 12px;
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}
.sheet-choices label:has(:disabled) {
  opacity: 0.5;
  cursor: not-allowed;
}

/* With its sheet choices, a sticky form would cover most of a phone's screen. */
@media (max-width: 800px) {
  .question-form {
    position: static;
    padding-bottom: 8px;
  }
}
