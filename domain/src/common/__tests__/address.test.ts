import { expect, test } from 'vitest';

import { isLoopback } from '../address';

test.each([
  ['http://localhost:8080', true],
  ['http://127.0.0.1:8080', true],
  ['http://192.168.1.20:8080', false],
  ['https://localhost.example.com', false],
])('%s is loopback: %s', (server, loopback) => {
  expect(isLoopback(server)).toBe(loopback);
});
