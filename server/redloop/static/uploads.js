// Forms with a file field. A large upload takes minutes, during which the browser shows this page.

const MEGABYTE = 1024 * 1024;

function findLimitViolation({ files, dataset }) {
  if (files.length > Number(dataset.maxCount)) {
    return `Choose up to ${dataset.maxCount} photos.`;
  }
  const oversizedFile = [...files].find(({ size }) => size > dataset.maxMegabytes * MEGABYTE);
  return oversizedFile ? `${oversizedFile.name} is over ${dataset.maxMegabytes} MB.` : '';
}

function createUploadStatus() {
  const status = document.createElement('label');
  status.className = 'stack compact subtle';
  status.append(document.createElement('progress'), 'Uploading. Keep this page open.');
  return status;
}

const uploadStatus = createUploadStatus();

for (const input of document.querySelectorAll('input[data-max-count]')) {
  input.addEventListener('change', () => {
    input.setCustomValidity(findLimitViolation(input));
    input.reportValidity();
  });
}

document.addEventListener('submit', ({ target: form }) => {
  if (form.querySelector('input[type=file]')?.files.length) {
    form.append(uploadStatus);
  }
});

window.addEventListener('pageshow', () => uploadStatus.remove());
