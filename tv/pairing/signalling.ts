import {
  offerResponseSchema,
  type Registration,
  registrationSchema,
} from "@/src/data/castProtocol";

const REQUEST_TIMEOUT_MS = 15_000;

export class RegistrationExpiredError extends Error {
  override name = "RegistrationExpiredError";
}

const postJson = async (path: string, body: object): Promise<unknown> => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(path, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
    signal: controller.signal,
  });
  if (response.ok) return response.json();
  const message = `POST ${path} returned status ${response.status}`;
  throw response.status === 404 && "token" in body
    ? new RegistrationExpiredError(message)
    : new Error(message);
};

export const registerTv = async (): Promise<Registration> =>
  registrationSchema.parse(await postJson("/receivers", {}));

export const fetchOffer = async (token: string): Promise<string | null> =>
  offerResponseSchema.parse(await postJson("/receivers/poll", { token })).offer;

export const sendAnswer = (token: string, answer: string): Promise<unknown> =>
  postJson("/receivers/answer", { token, answer });
