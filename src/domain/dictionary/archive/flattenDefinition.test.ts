import { flattenDefinition } from "./flattenDefinition";

const buildElement = (tag: string, content: unknown, marker?: string) => ({
  tag,
  content,
  data: { content: marker },
});
const buildList = (items: unknown[], marker?: string) =>
  buildElement(
    "ul",
    items.map((item) => buildElement("li", item)),
    marker,
  );
const flattenContent = (content: unknown) =>
  flattenDefinition({ type: "structured-content", content });

test("a text definition is its text", () => {
  expect(flattenDefinition({ type: "text", text: "a <b>" })).toEqual(["a <b>"]);
});

test("an image definition has no meanings", () => {
  expect(flattenDefinition({ type: "image", path: "a.png" })).toEqual([]);
});

test("each list item is a meaning", () => {
  expect(
    flattenContent(buildList(["one", ["t", buildElement("span", "wo")]])),
  ).toEqual(["one", "two"]);
});

test("the synonyms of a glossary are one meaning", () => {
  expect(flattenContent(buildList(["only", "just"], "glossary"))).toEqual([
    "only; just",
  ]);
});

test("a label precedes the next meaning", () => {
  const content = [
    buildElement("span", "noun", "part-of-speech-info"),
    buildList(["train"]),
  ];
  expect(flattenContent(content)).toEqual(["(noun) train"]);
});

test.each(["preamble", "example-sentence", "synonyms", "backlink"])(
  "content marked %s is omitted",
  (marker) => {
    expect(
      flattenContent(["rent", buildElement("div", "other", marker)]),
    ).toEqual(["rent"]);
  },
);

test("ruby readings are omitted", () => {
  expect(
    flattenContent(buildElement("ruby", ["猫", buildElement("rt", "ねこ")])),
  ).toEqual(["猫"]);
});

test("content nested 100,000 deep is dropped", () => {
  const nested = JSON.parse(
    `${"[".repeat(100_000)}"deep"${"]".repeat(100_000)}`,
  );
  expect(flattenContent(["shallow", nested])).toEqual(["shallow"]);
});
