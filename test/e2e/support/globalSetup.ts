import { startEnvironment } from './startEnvironment';

export function setup() {
  return startEnvironment();
}
