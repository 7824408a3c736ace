export type ControlRole = 'button' | 'checkbox' | 'link' | 'menuitem' | 'radio' | 'switch' | 'tab';

/** A string matches the whole accessible name. */
type AccessibleName = string | RegExp;

/** A user's action, as data, so that both Chromium and Jest can perform it. */
export type Step =
  | { action: 'press' | 'longPress'; role: ControlRole; name: AccessibleName }
  | { action: 'type'; label: AccessibleName; text: string };

export function press(role: ControlRole, name: AccessibleName): Step {
  return { action: 'press', role, name };
}

export function longPress(role: ControlRole, name: AccessibleName): Step {
  return { action: 'longPress', role, name };
}

/** Replaces the text of the field that has `label`. */
export function typeText(label: AccessibleName, text: string): Step {
  return { action: 'type', label, text };
}

export function openTab(name: 'Send' | 'Receive' | 'Received Files' | 'Settings'): Step {
  return press('tab', name);
}
