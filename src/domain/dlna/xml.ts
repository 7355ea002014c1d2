import { escapeUTF8 } from "entities";
import { DomUtils, parseDocument } from "htmlparser2";

export type XmlNode = NonNullable<ReturnType<typeof DomUtils.getParent>>;

/** Bounds the nesting depth, in which the parser's running time is quadratic. */
const MAXIMUM_TAG_COUNT = 4000;

/** XML 1.0 cannot represent these, even as character references. */
const FORBIDDEN_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export const escapeXml = (text: string): string =>
  escapeUTF8(text.replace(FORBIDDEN_CHARACTERS, ""));

/** Attribute values are escaped here; `markup` must be escaped already. Undefined attributes are omitted. */
export const writeElement = (
  name: string,
  markup: string,
  attributes: Record<string, string | number | undefined> = {},
): string => {
  const attributeList = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeXml(`${value}`)}"`);
  return `<${name}${attributeList.join("")}>${markup}</${name}>`;
};

/** Tolerates malformed markup and never expands entities that a DTD declares. */
export const parseXml = (xml: string): XmlNode => {
  if (xml.split("<").length - 1 > MAXIMUM_TAG_COUNT)
    throw new Error(`xml has more than ${MAXIMUM_TAG_COUNT} tags`);
  return parseDocument(xml, { xmlMode: true });
};

/** Returns the descendants of `parent` with `localName`, under any namespace prefix. */
export const findElements = (parent: XmlNode, localName: string): XmlNode[] =>
  DomUtils.findAll(
    ({ name }) => name === localName || name.endsWith(`:${localName}`),
    parent.children,
  );

/** Returns "" when `element` has child elements. */
export const getText = (element: XmlNode): string =>
  element.children.some((child) => "attribs" in child)
    ? ""
    : DomUtils.textContent(element).trim();

/** Returns the text of the first descendant with `localName`, or "" when there is none. */
export const findText = (parent: XmlNode, localName: string): string => {
  const [element] = findElements(parent, localName);
  return element ? getText(element) : "";
};
