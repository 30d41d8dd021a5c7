/* Photos, reports, tables and rendered Markdown. */

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 45%), 1fr));
  gap: 12px;
}
.photo-grid figure {
  display: grid;
  align-content: start;
  gap: 6px;
  margin: 0;
}
.photo {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  background: var(--surface-inset);
  object-fit: cover;
}
.report-title {
  font-size: 26px;
}
.attention {
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--warning-fill);
}
.attention h3 {
  color: var(--warning);
}
audio {
  width: 100%;
}

table {
  width: 100%;
  border-collapse: collapse;
  overflow-wrap: normal;
}
th,
td {
  padding: 12px 16px;
  text-align: left;
}
thead th {
  color: var(--text-subtle);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
tbody tr {
  border-top: 1px solid var(--border);
}

.prose {
  overflow-x: auto;
  line-height: 1.55;
}
.prose :is(p, ul, ol, pre, table, blockquote) {
  margin: 0 0 12px;
}
.prose :is(h1, h2, h3) {
  margin: 24px 0 8px;
}
.prose h1 {
  font-size: 26px;
}
.prose > :first-child {
  margin-top: 0;
}
.prose > :last-child {
  margin-bottom: 0;
}
.prose pre {
  padding: 12px;
  border-radius: 12px;
  background: var(--surface-inset);
  white-space: pre-wrap;
}
.prose blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--border);
  color: var(--text-subtle);
}
.prose :is(th, td) {
  padding: 8px 12px 8px 0;
  vertical-align: top;
}
.multiline {
  white-space: pre-wrap;
}
