const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const WIDGETS = '[role=radio], [role=checkbox], [role=switch], [role=tab]';

function neighbour(widget: HTMLElement, step: number): HTMLElement | undefined {
  const group = widget.closest('[role=radiogroup], [role=tablist]');
  const peers = Array.from(
    group?.querySelectorAll<HTMLElement>(`[role=${widget.role}]:not([aria-disabled=true])`) ?? [],
  );
  return peers.at((peers.indexOf(widget) + step) % peers.length);
}

/** react-native-web presses these roles on Enter alone. Users also expect Space, and arrows within a group. */
export function handleWidgetKeys(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || !target.matches(WIDGETS) || event.altKey || event.metaKey)
    return;
  const step = STEPS[key];
  if (key !== ' ' && !step) return;
  event.preventDefault();
  if (step) neighbour(target, step)?.focus();
  else target.click();
}
