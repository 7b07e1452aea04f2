export const route = {
  'route.privacy.nothingVisible': 'The privacy zone hides this whole route',
  'route.crew.me': 'Me',
  'route.crew.defaultName': 'Friend {number}',
};
