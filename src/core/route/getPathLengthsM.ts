import { getAt } from '../basics/interpolation';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { RoutePath } from './RouteSet';

/** The length of the path up to each of its points, with breaks measured in a straight line. */
export const getPathLengthsM = memoizePerObject((path: RoutePath): readonly number[] => {
  let lengthM = 0;
  let previousXM = getAt(path.xM, 0);
  let previousYM = getAt(path.yM, 0);
  return path.xM.map((xM, index) => {
    const yM = getAt(path.yM, index);
    lengthM += Math.hypot(xM - previousXM, yM - previousYM);
    previousXM = xM;
    previousYM = yM;
    return lengthM;
  });
});
