/** The system shows these in its own dialogs, in the phone's language. */
export const permissions = {
  'permission.readHealth':
    'Flyover reads your workouts, with their routes and heart rate, to turn them into videos. They stay on your phone.',
  'permission.writeHealth': 'Flyover never adds to or changes your health data.',
  'permission.addToGallery': 'Flyover saves the videos and pictures you make to your photo library.',
  'permission.readPhotos': 'Flyover uses only the photos you choose for a video.',
};
