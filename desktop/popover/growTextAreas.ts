function fitToContent({ target }: Event) {
  if (!(target instanceof HTMLTextAreaElement)) return;
  target.style.height = '0';
  target.style.height = `${target.scrollHeight}px`;
}

/** Makes a multiline field grow with its text. The system's WebKit may lack `field-sizing`. */
export function growTextAreas() {
  window.addEventListener('focusin', fitToContent);
  window.addEventListener('input', fitToContent);
}
