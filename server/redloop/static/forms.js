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
  const hasUnsavedText = [...document.querySelectorAll('textarea[data-confirm-discard]')].some(
    (textarea) =>
      textarea.form !== submittedForm &&
      (textarea.value !== textarea.defaultValue || 'unsaved' in textarea.dataset),
  );
  submittedForm = null;
  if (hasUnsavedText) {
    event.preventDefault();
  }
});
