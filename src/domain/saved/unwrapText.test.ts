import { unwrapText } from "./unwrapText";

test.each([
  ["joins a wrapped sentence", "Mañana,\nsi quieres.", "Mañana, si quieres."],
  ["adds no space to Japanese", "朝ごはんを\n食べた", "朝ごはんを食べた"],
  ["keeps two speakers apart", "- ¿Vienes?\n- Sí.", "- ¿Vienes?\n- Sí."],
])("%s", (_name, text, expected) => {
  expect(unwrapText(text)).toBe(expected);
});
