/** Drawn by `npm run pictures`. */
export const SAMPLE_PHOTOS = {
  "rent-note": "Sticky note",
  "energy-bill": "Full-length bill",
  "hospital-letter": "Full-length appointment letter",
  "water-bill": "Water bill",
  "school-letter": "School letter",
  "dentist-card": "German appointment card",
  "weekend-list": "Handwritten list",
  plant: "Plant, with no text",
  parcel: "Parcel, with no text",
} as const;

export type SamplePhoto = keyof typeof SAMPLE_PHOTOS;

export const samplePhotoUrl = (name: SamplePhoto) => `/samples/${name}.jpg`;
