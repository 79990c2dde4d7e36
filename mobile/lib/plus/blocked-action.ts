// A route parameter cannot carry a function, so the action that opened the paywall waits here.
let blockedAction: (() => void) | undefined;

export function setBlockedAction(action: (() => void) | undefined): void {
  blockedAction = action;
}

export function resumeBlockedAction(): void {
  const action = blockedAction;
  blockedAction = undefined;
  action?.();
}
