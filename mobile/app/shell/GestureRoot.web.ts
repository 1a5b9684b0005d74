// Browsers need no root view for gestures, and importing one would put Reanimated in the first load.
export { Fragment as GestureRoot } from 'react';
