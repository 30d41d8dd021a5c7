// A click on the sheet fills in the position form, and the pin follows the form's values.

const viewport = document.getElementById('plan-viewport');
const plan = document.getElementById('position-plan');
const pin = document.getElementById('position-pin');
const form = document.getElementById('position-form');
const zoom = document.getElementById('zoom');
const { x, y } = form.elements;

function hasPosition() {
  return x.validity.valid && y.validity.valid;
}

function renderPin() {
  pin.setAttribute('visibility', hasPosition() ? 'visible' : 'hidden');
  pin.setAttribute('cx', `${x.value * 100}%`);
  pin.setAttribute('cy', `${y.value * 100}%`);
}

function selectPosition(event) {
  const bounds = plan.getBoundingClientRect();
  x.value = ((event.clientX - bounds.left) / bounds.width).toFixed(4);
  y.value = ((event.clientY - bounds.top) / bounds.height).toFixed(4);
  renderPin();
  form.querySelector('button').focus({ preventScroll: true });
}

function getZoomCenter() {
  if (hasPosition()) {
    return [x.valueAsNumber, y.valueAsNumber];
  }
  return [
    (viewport.scrollLeft + viewport.clientWidth / 2) / plan.offsetWidth,
    (viewport.scrollTop + viewport.clientHeight / 2) / plan.offsetHeight,
  ];
}

function applyZoom() {
  const [centerX, centerY] = getZoomCenter();
  plan.style.width = `${zoom.value * 100}%`;
  viewport.scrollTo(
    centerX * plan.offsetWidth - viewport.clientWidth / 2,
    centerY * plan.offsetHeight - viewport.clientHeight / 2,
  );
}

plan.addEventListener('click', selectPosition);
form.addEventListener('input', renderPin);
zoom.addEventListener('input', applyZoom);
renderPin();
