const button = document.getElementById('copy-link');

// The clipboard API exists only over HTTPS.
button.hidden = !navigator.clipboard;

button.addEventListener('click', async () => {
  await navigator.clipboard.writeText(document.querySelector('.copyable').textContent);
  button.textContent = 'Copied';
});
