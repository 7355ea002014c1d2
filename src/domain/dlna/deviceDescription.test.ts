import { buildDescription } from "@/test/support/dlna/documents";

import { parseDeviceDescription } from "./deviceDescription";

const LOCATION = "http://192.0.2.2:9197/upnp/device.xml";

const parseDescription = (fields) =>
  parseDeviceDescription(buildDescription(fields), LOCATION);

test.each([
  [{ controlUrl: "/control" }, "http://192.0.2.2:9197/control"],
  [
    { controlUrl: "control?a=1&amp;b=2" },
    "http://192.0.2.2:9197/upnp/control?a=1&b=2",
  ],
  [
    { controlUrl: "http://192.0.2.2:8080/control" },
    "http://192.0.2.2:8080/control",
  ],
  [{ controlUrl: "/a b\r\nc" }, "http://192.0.2.2:9197/a%20bc"],
  [{ urlBase: "http://192.0.2.2:8080/" }, "http://192.0.2.2:8080/control"],
  [{ urlBase: "http://192.0.2.9/" }, "http://192.0.2.2:9197/control"],
])("resolves the control URL of %j", (fields, expectedUrl) => {
  expect(parseDescription(fields).avTransport.controlUrl).toBe(expectedUrl);
});

test.each([
  "http://192.0.2.9/control",
  "//192.0.2.9/control",
  "http://192.0.2.2@192.0.2.9/",
  "ftp://192.0.2.2/",
  "http://192.0.2.2:000/",
  "http://",
  "",
])("rejects the control URL %j", (controlUrl) => {
  expect(() => parseDescription({ controlUrl })).toThrow(
    "no usable AVTransport",
  );
});

test("rejects a service type that would add a header", () => {
  const serviceType = "urn:schemas-upnp-org:service:AVTransport:1\r\nX: y";
  expect(() => parseDescription({ serviceType })).toThrow(
    "no usable AVTransport",
  );
});

test.each([
  ["Sala &amp; cocina", "Sala & cocina"],
  ["<![CDATA[<居間>]]>", "<居間>"],
  ["A\n\u202EB", "A B"],
  ["", "TV"],
  ["x".repeat(500), `${"x".repeat(61)}...`],
])("reads the name %#", (name, expectedName) => {
  expect(parseDescription({ name }).name).toBe(expectedName);
});

test("does not expand declared entities", () => {
  const xml = `<!DOCTYPE root [<!ENTITY a "expanded">]>${buildDescription({ name: "&a;" })}`;
  expect(parseDeviceDescription(xml, LOCATION).name).toBe("&a;");
});

test("rejects a document with too many tags", () => {
  expect(() => parseDescription({ name: "<a>".repeat(5000) })).toThrow(
    "more than 4000 tags",
  );
});

test("finds a service that is nested deeply", () => {
  const xml = "<service>".repeat(3900) + buildDescription();
  expect(parseDeviceDescription(xml, LOCATION).avTransport.controlUrl).toBe(
    "http://192.0.2.2:9197/control",
  );
});
