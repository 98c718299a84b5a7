import { getRandomValues } from "expo-crypto";

// Ids and share secrets need the web's random source, which Hermes lacks.
Object.assign(globalThis, { crypto: { getRandomValues } });
