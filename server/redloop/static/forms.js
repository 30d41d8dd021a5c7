const GUARDED_FIELDS_SELECTOR = 'textarea[data-confirm-discard], form[data-confirm-discard] input';

document.querySelector('[aria-invalid]')?.focus();

// A double click on a submit button would create the record twice.
document.addEventListener('click', (event) => {
  const button = event.target.closest('button');
  if (event.detail > 1 && button?.type === 'submit') {
    event.preventDefault();
  }
});

let submittedForm = null;

document.addEventListener('submit', (event) => {
  submittedForm = event.target;
});

window.addEventListener('beforeunload', (event) => {
  const hasUnsavedText = [...document.querySelectorAll(GUARDED_FIELDS_SELECTOR)].some(
    (field) =>
      field.form !== submittedForm &&
      (field.value !== field.defaultValue || field.closest('[data-unsaved]')),
  );
  submittedForm = null;
  if (hasUnsavedText) {
    event.preventDefault();
  }
});
