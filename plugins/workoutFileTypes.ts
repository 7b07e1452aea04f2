/** Android has no registered type for workout files, so most apps send them under a generic one. */
export const ANDROID_MIME_TYPES = [
  'application/gpx+xml',
  'application/gpx',
  'application/vnd.garmin.tcx+xml',
  'application/tcx+xml',
  'application/vnd.ant.fit',
  'application/fit',
  'application/xml',
  'text/xml',
  'application/zip',
  'application/gzip',
  'application/x-gzip',
  'application/octet-stream',
];

const IOS_WORKOUT_TYPES = [
  { extension: 'gpx', identifier: 'com.topografix.gpx', parentIdentifier: 'public.xml' },
  { extension: 'tcx', identifier: 'com.garmin.tcx', parentIdentifier: 'public.xml' },
  { extension: 'fit', identifier: 'com.garmin.fit', parentIdentifier: 'public.data' },
];

export const IOS_DOCUMENT_ENTRIES = {
  // iOS then hands over a copy, which the app deletes after reading it.
  LSSupportsOpeningDocumentsInPlace: false,
  UTImportedTypeDeclarations: IOS_WORKOUT_TYPES.map(({ extension, identifier, parentIdentifier }) => ({
    UTTypeIdentifier: identifier,
    UTTypeDescription: extension.toUpperCase(),
    UTTypeConformsTo: [parentIdentifier],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
  })),
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Workout',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [
        ...IOS_WORKOUT_TYPES.map(({ identifier }) => identifier),
        'org.gnu.gnu-zip-archive',
        'public.zip-archive',
      ],
    },
  ],
};
