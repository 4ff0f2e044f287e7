jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The sheet library raises these by the hundred, and neither is about our code.
const SHEET_NOISE =
  /Dependencies should only be used on the web|scrollable node handle/;
const { warn } = console;
console.warn = (...words) => SHEET_NOISE.test(words[0]) || warn(...words);

// Each animation records a stack trace, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
