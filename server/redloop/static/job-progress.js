// Polls the page of a running job. A meta refresh would reset the focus and screen readers.

const POLL_INTERVAL_MS = 1000;

async function updateProgress() {
  const response = await fetch(location.href);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const progress = document.getElementById('job-progress');
  const updatedProgress = page.getElementById('job-progress');
  if (!updatedProgress) {
    location.reload();
    return;
  }
  if (!progress.isEqualNode(updatedProgress)) {
    progress.replaceChildren(...updatedProgress.childNodes);
  }
  scheduleUpdate();
}

function scheduleUpdate() {
  setTimeout(() => updateProgress().catch(scheduleUpdate), POLL_INTERVAL_MS);
}

scheduleUpdate();
