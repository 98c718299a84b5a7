import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { base64urlnopad } from "@scure/base";

export const SECRET_BYTES = 32;

export const secretFrom = (randomBytes: Uint8Array): string => base64urlnopad.encode(randomBytes);

/** The id follows from the secret, so nobody else can claim it. */
export const shareIdOf = (secret: string): string =>
  base64urlnopad.encode(sha256(utf8ToBytes(`share-id:${secret}`)).subarray(0, 16));

export const secretHashOf = (secret: string): string =>
  bytesToHex(sha256(utf8ToBytes(`share-auth:${secret}`)));

export const isShareId = (text: string): boolean => /^[\w-]{22}$/.test(text);

export const listPath = (shareId: string): string => `/lists/${shareId}`;
