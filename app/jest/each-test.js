const { configure } = require('@testing-library/react-native');

// Screens wait for a real server, on a machine that may be busy.
configure({ asyncUtilTimeout: 30_000 });

afterEach(() => jest.clearAllMocks());
