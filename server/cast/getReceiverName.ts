const NAMES_BY_USER_AGENT: [RegExp, string][] = [
  [/Tizen/i, "Samsung TV"],
  [/Web0S|webOS|NetCast/i, "LG TV"],
  [/\bAFT[A-Z]/, "Fire TV"],
  [/BRAVIA/i, "Sony TV"],
  [/VIDAA|Hisense/i, "Hisense TV"],
  [/Philips/i, "Philips TV"],
  [/Xbox/i, "Xbox"],
];

/** The name comes from a fixed list, so a stranger cannot put text on a learner's Cast screen. */
export const getReceiverName = (userAgent = ""): string =>
  NAMES_BY_USER_AGENT.find(([pattern]) => pattern.test(userAgent))?.[1] ??
  "Cuewren TV";
