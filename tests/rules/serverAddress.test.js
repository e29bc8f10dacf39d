import { serverAddressSchema } from '../../src/validation/auth';

test.each([
  'serwo.example.com',
  'https://203.0.113.7',
  'http://192.168.1.20:8000',
  'http://10.0.0.5/api',
  'http://172.31.0.1',
  'http://localhost:8000',
  'http://serwis.local',
])('%s is accepted', (serverUrl) => {
  expect(serverAddressSchema.isValidSync({ serverUrl })).toBe(true);
});

test.each([
  'http://serwo.example.com',
  'http://203.0.113.7',
  'http://172.32.0.1',
  'http://192.168.1.20.example.com',
])('%s needs HTTPS', (serverUrl) => {
  expect(() => serverAddressSchema.validateSync({ serverUrl })).toThrow('https_required');
});
