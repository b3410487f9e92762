/** Runs in the page. Returns each text that is wider than its own box. */
export function findClippedText() {
  return Array.from(document.querySelectorAll('[dir="auto"]:not(input)'))
    .filter((element) => element.scrollWidth > element.clientWidth + 1)
    .map((element) => element.textContent);
}
