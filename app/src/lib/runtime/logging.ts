import { consoleTransport, logger } from 'react-native-logs';

/** Log messages and codes only. A request or its error object may hold a token or a password. */
export const log = logger.createLogger({
  severity: __DEV__ ? 'debug' : 'warn',
  transport: consoleTransport,
});
