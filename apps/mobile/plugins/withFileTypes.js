/** What the app takes from the share menu and from "Open with". `uti` is Apple's name for a type. */
const FILE_TYPES = [
  { name: "PDF", uti: "com.adobe.pdf", mimeTypes: ["application/pdf"] },
  {
    name: "CSV",
    uti: "public.comma-separated-values-text",
    mimeTypes: ["text/csv", "text/comma-separated-values", "application/csv"],
  },
  { name: "iCalendar", uti: "com.apple.ical.ics", mimeTypes: ["text/calendar", "application/ics"] },
];

const FILE_MIME_TYPES = FILE_TYPES.flatMap(({ mimeTypes }) => mimeTypes);

function withFileTypes(config) {
  config.ios.infoPlist = {
    ...config.ios.infoPlist,
    // iOS then hands over a copy, in the app's Inbox folder.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: FILE_TYPES.map(({ name, uti }) => ({
      CFBundleTypeName: name,
      CFBundleTypeRole: "Viewer",
      LSHandlerRank: "Alternate",
      LSItemContentTypes: [uti],
    })),
  };
  config.android.intentFilters = [
    {
      action: "VIEW",
      category: ["DEFAULT"],
      data: FILE_MIME_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
    },
  ];
  return config;
}

module.exports = { FILE_MIME_TYPES, withFileTypes };
