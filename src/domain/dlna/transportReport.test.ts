import { buildSoapResponse } from "@/test/support/dlna/documents";

import { formatUpnpTime, parseTransportReport } from "./transportReport";
import { parseXml } from "./xml";

test.each([
  ["0:00:07", 7000],
  ["01:02:03.500", 3_723_500],
  ["NOT_IMPLEMENTED", null],
  ["-0:00:01", null],
  ["5124095:34:33", null],
  ["", null],
])("reads the position %j", (time, expectedMs) => {
  const response = parseXml(buildSoapResponse({ RelTime: time }));
  expect(parseTransportReport(response, response).positionMs).toBe(expectedMs);
});

test("a seek target is rounded down, so the start of a line is heard", () => {
  expect(formatUpnpTime(3_723_999.5)).toBe("01:02:03");
});
