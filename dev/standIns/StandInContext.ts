import type { BasePorts } from '../../src/ports/BasePorts';
import type { DevConfig } from '../DevConfig';
import type { DeviceState } from './base/DeviceState';

/** What each area's stand-ins are built from. */
export interface StandInContext {
  readonly config: DevConfig;
  readonly device: DeviceState;
  readonly basePorts: BasePorts;
}
