// Jest's fake Date cannot be subclassed, which leaves every TZDate in UTC. Import this first to
// keep the real Date, on the fake clock. The testing library sets the timers up anew as it loads.
import '@testing-library/react-native';

jest.useFakeTimers({ doNotFake: ['Date'] });
Date.now = () => jest.now();
