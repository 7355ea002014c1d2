const SCREEN_NAMES = ["unsupported", "pairing", "player"] as const;

export const getElement = (id: string): HTMLElement => {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element;
};

/** A string in `children` becomes a text node and is never parsed as markup. */
export const createElement = (
  tagName: keyof HTMLElementTagNameMap,
  children: (Node | string)[],
  style: Partial<CSSStyleDeclaration> = {},
): HTMLElement => {
  const element = document.createElement(tagName);
  element.append(...children);
  Object.assign(element.style, style);
  return element;
};

/** Chromium 68 has no `replaceChildren`. */
export const setChildren = (id: string, children: Node[]): void => {
  const element = getElement(id);
  element.textContent = "";
  element.append(...children);
};

/** An empty `text` hides the element. */
export const setText = (id: string, text: string): void => {
  const element = getElement(id);
  if (element.textContent !== text) element.textContent = text;
  element.hidden = text === "";
};

export const showScreen = (name: (typeof SCREEN_NAMES)[number]): void => {
  for (const screenName of SCREEN_NAMES)
    getElement(`${screenName}-screen`).hidden = screenName !== name;
};
