const SCROLL_THRESHOLD_PIXELS = 80;

const chat = document.querySelector('.chat');
const questionForm = document.querySelector('.question-form');
const sheetChoices = document.querySelector('.sheet-choices');
const connectionNotice = document.querySelector('#connection-notice');

function getHiddenChatHeight() {
  return Math.max(chat.getBoundingClientRect().bottom - window.innerHeight, 0);
}

function scrollToChatEnd() {
  window.scrollBy(0, getHiddenChatHeight());
}

function updateSendButton() {
  if (questionForm) {
    questionForm.elements.send.disabled = chat.querySelector('[aria-busy]') !== null;
  }
}

// Unchanged parts keep their elements, so that a click or a selection in them survives.
function updateAnswerParts(answer, html) {
  const isAtChatEnd = getHiddenChatHeight() < SCROLL_THRESHOLD_PIXELS;
  const updatedAnswer = new DOMParser().parseFromString(html, 'text/html');
  for (const updatedPart of updatedAnswer.querySelectorAll('[data-part]')) {
    const part = answer.querySelector(`[data-part="${updatedPart.dataset.part}"]`);
    if (!part.isEqualNode(updatedPart)) {
      part.replaceChildren(...updatedPart.childNodes);
    }
  }
  if (isAtChatEnd) {
    scrollToChatEnd();
  }
}

function streamAnswer(answer) {
  const eventSource = new EventSource(answer.dataset.streamUrl);
  // The server ends each connection after some seconds; only a failed reconnect is a fault.
  let isReconnecting = false;
  eventSource.addEventListener('error', () => {
    connectionNotice.hidden = !isReconnecting && eventSource.readyState !== EventSource.CLOSED;
    isReconnecting = true;
  });
  eventSource.addEventListener('message', (event) => {
    const { status, html } = JSON.parse(event.data);
    isReconnecting = false;
    connectionNotice.hidden = true;
    updateAnswerParts(answer, html);
    if (status !== 'streaming') {
      eventSource.close();
      answer.removeAttribute('aria-busy');
      updateSendButton();
    }
  });
}

function enforceSheetLimit() {
  const checkedCount = sheetChoices.querySelectorAll(':checked').length;
  for (const checkbox of sheetChoices.querySelectorAll('input')) {
    checkbox.disabled = !checkbox.checked && checkedCount >= Number(sheetChoices.dataset.maxCount);
  }
}

async function fetchSheetChoices(projectId) {
  const url = `/office/assistant/sheet-choices?project_id=${projectId}`;
  const response = await fetch(url, { redirect: 'error' }).catch(() => null);
  return response?.ok
    ? response.text()
    : '<p class="field-error">The sheets didn’t load. Pick the project again.</p>';
}

async function loadSheetChoices({ target: projectSelect }) {
  const projectId = projectSelect.value;
  sheetChoices.replaceChildren();
  const html = projectId && (await fetchSheetChoices(projectId));
  if (projectSelect.value === projectId) {
    sheetChoices.innerHTML = html;
  }
}

function submitOnEnter(event) {
  if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) {
    event.preventDefault();
    questionForm.elements.send.click();
  }
}

function submitSuggestedQuestion(event) {
  questionForm.elements.text.value = event.currentTarget.textContent;
  questionForm.requestSubmit();
}

if (questionForm) {
  questionForm.elements.text.addEventListener('keydown', submitOnEnter);
  questionForm.elements.project_id.addEventListener('change', loadSheetChoices);
  sheetChoices.addEventListener('change', enforceSheetLimit);
  enforceSheetLimit();
}
for (const button of chat.querySelectorAll('.suggested-question')) {
  button.addEventListener('click', submitSuggestedQuestion);
}
chat.querySelectorAll('[data-stream-url]').forEach(streamAnswer);
updateSendButton();
if (chat.querySelector('.question')) {
  scrollToChatEnd();
}
