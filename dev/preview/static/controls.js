// The stand-ins in the iframe read these sessionStorage keys: see stand-ins/device-state.ts.
const { document, sessionStorage } = window;

const PHONE_HEIGHT_WITH_MARGIN = 916;

const appFrame = document.querySelector('iframe');
const controls = document.querySelector('#controls');
const radioInputs = controls.querySelectorAll('[type=radio]');
const cardButtons = controls.querySelectorAll('.cards button');
const expiryStatus = controls.querySelector('#expiry-status');

function renderControls() {
  for (const input of radioInputs) {
    input.checked ||= sessionStorage[input.name] === input.value;
  }
  for (const button of cardButtons) {
    button.ariaPressed = sessionStorage.cardUrl === button.value;
  }
  const issuer = controls.querySelector('[name=cardInstitution]:checked');
  for (const grid of controls.querySelectorAll('.cards')) {
    grid.hidden = grid.dataset.institution !== issuer.value;
  }
}

function selectOption({ target: { name, value } }) {
  sessionStorage[name] = value;
  renderControls();
  // iOS restarts an app whose permissions change.
  if (name === 'cameraPermission') {
    appFrame.contentWindow.location.reload();
  }
}

function toggleCard({ currentTarget: { value } }) {
  sessionStorage.camera = 'cards';
  sessionStorage.cardUrl = sessionStorage.cardUrl === value ? '' : value;
  renderControls();
  controls.hidePopover();
}

async function expireSessions() {
  const response = await fetch('/preview/sessions', { method: 'DELETE' });
  expiryStatus.value = response.ok
    ? `expired at ${new Date().toLocaleTimeString()}; try a lookup`
    : `could not be expired (status ${response.status})`;
}

function fitPhone() {
  const scale = Math.min(1, window.innerHeight / PHONE_HEIGHT_WITH_MARGIN);
  document.body.style.setProperty('--phone-scale', scale);
}

radioInputs.forEach(input => input.addEventListener('change', selectOption));
cardButtons.forEach(button => button.addEventListener('click', toggleCard));
controls
  .querySelector('#expire-sessions')
  .addEventListener('click', expireSessions);
window.addEventListener('storage', renderControls);
window.addEventListener('resize', fitPhone);
renderControls();
fitPhone();
