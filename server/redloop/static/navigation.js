// On a narrow screen the links scroll horizontally, and the current one may start out of view.
for (const link of document.querySelectorAll(':is(.sidebar, .tabs) [aria-current]')) {
  const navigation = link.parentElement;
  new ResizeObserver(() => {
    navigation.scrollLeft = link.offsetLeft - (navigation.clientWidth - link.offsetWidth) / 2;
  }).observe(navigation);
}
