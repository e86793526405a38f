import type { Schemas } from "./api";

export type UserProfile = Schemas["UserProfile"];
export type ProfileUpdate = Schemas["ProfileUpdate"];
export type SignInCodeRequest = Schemas["SignInCodeRequest"];
export type SignInCodeReceipt = Schemas["SignInCodeReceipt"];
export type SignInCodeVerification = Schemas["SignInCodeVerification"];
export type SignInResult = Schemas["SignInResult"];
export type TokenPair = Schemas["TokenPair"];
export type LegalDocument = Schemas["LegalDocument"];
