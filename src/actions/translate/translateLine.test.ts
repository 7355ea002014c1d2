import { ApiOfflineError, ApiRefusalError } from "@/src/domain/apiErrors";
import {
  createFreeContext,
  createPremiumContext,
} from "@/test/support/premiumContext";

import { translateLine } from "./translateLine";

const LANGUAGES = { source: "en", target: "es" };

test("a cached line is translated offline", async () => {
  const context = await createPremiumContext();
  await translateLine(context, "Hello", LANGUAGES);
  jest
    .spyOn(context.services.api, "translateTexts")
    .mockRejectedValue(new ApiOfflineError());
  expect(await translateLine(context, "Hello", LANGUAGES)).toBe("[es] Hello");
});

test("a line over 500 characters is split and rejoined", async () => {
  const sentence = `${"word ".repeat(60)}end.`;
  expect(
    await translateLine(
      await createPremiumContext(),
      `A ${sentence} B ${sentence}`,
      LANGUAGES,
    ),
  ).toBe(`[es] A ${sentence} [es] B ${sentence}`);
});

test("a 403 is retried after the receipt is verified again", async () => {
  const context = await createFreeContext();
  await context.services.billing.purchase();
  expect(await translateLine(context, "Hello", LANGUAGES)).toBe("[es] Hello");
});

test("a 403 is retried only once", async () => {
  const context = await createPremiumContext();
  const translateTexts = jest
    .spyOn(context.services.api, "translateTexts")
    .mockRejectedValue(new ApiRefusalError(403, "Refused"));
  await expect(translateLine(context, "Hello", LANGUAGES)).rejects.toThrow(
    "Refused",
  );
  expect(translateTexts).toHaveBeenCalledTimes(2);
});

test("an install without a subscription is refused", async () => {
  await expect(
    translateLine(await createFreeContext(), "Hello", LANGUAGES),
  ).rejects.toThrow(ApiRefusalError);
});
