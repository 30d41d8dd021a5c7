/* The Plans tab. Plans stay on white in both color schemes. */

.sheet-thumbnail {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  background: #ffffff;
  object-fit: contain;
}
.sheet-thumbnail + .row {
  border-top: 1px solid var(--border);
}

.review-page {
  display: grid;
  grid-template-columns: 200px minmax(0, 1fr);
  align-items: start;
  gap: 20px;
  padding: 16px;
}
.review-page .sheet-thumbnail {
  border: 1px solid var(--border);
  border-radius: 8px;
}
.review-fields {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 5fr) minmax(0, 3fr);
  align-items: start;
  gap: 12px;
}
.review-actions {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  background: var(--background);
}
/* Keeps a focused field clear of the sticky actions. */
html:has(.review-actions) {
  scroll-padding-bottom: 96px;
}

@media (max-width: 1000px) {
  .review-page,
  .review-fields {
    grid-template-columns: minmax(0, 1fr);
  }
}
