import range from "lodash/range";
import sumBy from "lodash/sumBy";

import { createTestContext } from "@/test/support/createTestContext";

import { cacheTranslations, loadCachedTranslations } from "./translationCache";

const LANGUAGES = { source: "en", target: "es" };
const TRANSLATIONS = new Map([
  ["Hello", "Hola"],
  ["Goodbye", "Adiós"],
]);

let context;

beforeEach(async () => {
  context = await createTestContext();
  await cacheTranslations(context.database, LANGUAGES, TRANSLATIONS);
});

test("translations survive a restart", async () => {
  const { database } = await createTestContext(context.services);
  expect(
    await loadCachedTranslations(database, LANGUAGES, [
      "Hello",
      "Goodbye",
      "Thanks",
    ]),
  ).toEqual(TRANSLATIONS);
});

test.each([{ source: "de" }, { target: "fr" }])(
  "a pair with %j misses the cache",
  async (change) => {
    expect(
      await loadCachedTranslations(
        context.database,
        { ...LANGUAGES, ...change },
        ["Hello"],
      ),
    ).toEqual(new Map());
  },
);

test("looking up one text reads one document", async () => {
  const getMany = jest.spyOn(context.services.keyValueStore, "getMany");
  await loadCachedTranslations(context.database, LANGUAGES, ["Hello"]);
  expect(getMany.mock.calls.flat(2)).toHaveLength(1);
});

describe("a full cache", () => {
  beforeEach(() => {
    const entries = range(10_000).map((index) => [
      `Line ${index}`,
      "x".repeat(1500),
    ]);
    return cacheTranslations(context.database, LANGUAGES, new Map(entries));
  });

  test("stays within its size limit", () => {
    const storedValues = [...context.services.keyValueStore.entries.values()];
    expect(sumBy(storedValues, "length")).toBeLessThan(6_200_000);
  });

  test("evicts old entries in favour of new ones", async () => {
    const newTranslations = new Map([["Thanks", "Gracias"]]);
    await cacheTranslations(context.database, LANGUAGES, newTranslations);
    expect(
      await loadCachedTranslations(context.database, LANGUAGES, [
        "Hello",
        "Thanks",
      ]),
    ).toEqual(newTranslations);
  });
});
