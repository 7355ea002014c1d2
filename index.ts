import { createPhoneServices } from "@/adapters/phone/createPhoneServices";
import { registerApp } from "@/app/registerApp";

registerApp(createPhoneServices(process.env.EXPO_PUBLIC_BACKEND_URL ?? ""));
