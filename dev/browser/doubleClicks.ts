/**
 * On a phone, a transition or a system dialog comes between a button and whatever takes its place.
 * Here nothing does, so the second half of a double click on "Unlock with Pro" would buy it.
 */
export function keepDoubleClicksOnOneControl(): void {
  let first: Element | null = null;
  function check(click: MouseEvent) {
    const control = (click.target as Element).closest('button, [tabindex]');
    if (click.detail <= 1) first = control;
    else if (control !== first) click.stopPropagation();
  }
  document.addEventListener('click', check, { capture: true });
  // It would also select a word of the button's label.
  document.addEventListener('mousedown', (press) => {
    if (press.detail > 1 && (press.target as Element).closest('button')) press.preventDefault();
  });
}
