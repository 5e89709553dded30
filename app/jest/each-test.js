const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');

// Screens wait for a real server, on a machine that may be busy.
configure({ asyncUtilTimeout: 90_000 });

// Its answers arrive when they will, outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A query that loses its screen sets a day-long timer, which would keep the worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval: (run, delay) => setInterval(run, delay).unref(),
  clearTimeout,
  clearInterval,
});

afterEach(() => jest.clearAllMocks());
