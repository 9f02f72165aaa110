import { expect, test } from 'vitest';
import { coordinateFieldsSchema } from './schemas';

test('a coordinate may end with a degree sign', () => {
  expect(coordinateFieldsSchema.parse({ lat: '-33,87°', lng: '151.21 °' })).toEqual({
    lat: -33.87,
    lng: 151.21,
  });
});

test.each(['114° 15', '114 15′', '114.25 W'])('%j asks for decimal degrees', (lng) => {
  expect(coordinateFieldsSchema.safeParse({ lat: '43', lng }).error.issues).toMatchObject([
    { path: ['lng'], message: 'Use decimal degrees, such as -114.25' },
  ]);
});
