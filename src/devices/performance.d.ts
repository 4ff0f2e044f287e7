/** React Native has this global, but its types leave it out. */
declare const performance: { now(): number };
