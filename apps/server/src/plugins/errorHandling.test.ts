import { expect } from 'vitest';
import { matchError, test } from '../../test/fixtures';
import { createRouteExamples, sendExample } from '../../test/routeExamples';

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const wrongTypes = [null, true, [], { key: 1 }];
const extremeNumbers = ['text', -1, 0.5, 5e-324, 2 ** 31, 1e308, -1e308];
const extremeTexts = [7, '', 'a\0b', '\ud800', `%'"\\`, 'x'.repeat(3000)];
const extremeDates = ['0000-01-01', '1970-01-01', '2027-02-30', '2199-12-31', '9999-12-31'];

/** Chooses values by the field's name and by the JSON Schema that the server publishes for it. */
function listInvalidValues(name, schema) {
  const json = JSON.stringify(schema);
  const values = [...wrongTypes, ...(/"(number|integer)"/.test(json) ? extremeNumbers : extremeTexts)];
  if (json.includes('"date"')) values.push(...extremeDates);
  if (json.includes('"date-time"'))
    values.push(
      ...extremeDates.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59.9999999-23:59`]),
    );
  if (name === 'period') values.push('1970', '2199', '2199-12', '0000-01');
  if (name === 'cursor')
    values.push(...[['\0'], [1e308], [2 ** 53 - 1], ['2027-01-01T00:00:00Z', 'x']].map(encodeCursor));
  return values;
}

/** Yields copies of `value` in which one field, at any depth, is replaced. */
function* mutateValue(value, schema, name = '') {
  yield* listInvalidValues(name, schema.properties || schema.items ? {} : schema);
  for (const { properties = {}, items } of schema.anyOf ?? schema.oneOf ?? [schema]) {
    for (const [key, propertySchema] of Object.entries(properties)) {
      for (const mutation of mutateValue(value?.[key], propertySchema, key))
        yield { ...value, [key]: mutation };
    }
    if (items) for (const mutation of mutateValue(value?.[0], items)) yield [mutation];
  }
}

function* mutateExample(example, { parameters = [], requestBody }) {
  for (const { name, schema, in: location } of parameters) {
    const key = location === 'path' ? 'params' : 'query';
    const values = location === 'path' ? ['text', 'a\0b', -1, 1e308] : listInvalidValues(name, schema);
    for (const value of values) yield { ...example, [key]: { ...example[key], [name]: value } };
  }
  if (!requestBody) return;
  for (const body of mutateValue(example.body, Object.values(requestBody.content)[0].schema))
    yield { ...example, body };
}

test(
  'requests with wrong types, extreme values and NUL characters never give a 5xx',
  { timeout: 180_000 },
  async ({ server, district }) => {
    const { clients, examples } = await createRouteExamples(server, district);
    const { paths } = await server.anonymous.get('/openapi.json');
    let refusalCount = 0;
    for (const example of examples) {
      const {
        method,
        template,
        permittedCallers: [caller],
      } = example;
      for (const mutation of [...mutateExample(example, paths[template][method.toLowerCase()]), example]) {
        const { status, body } = await sendExample(clients[caller], mutation);
        const label = `${method} ${template} ${JSON.stringify([mutation.query, mutation.body]).slice(0, 400)}`;
        expect.soft(status, label).toBeLessThan(500);
        if (status < 400 || !body) continue;
        expect.soft(body.code, label).toMatch(/^[A-Z_]+$/);
        refusalCount++;
      }
    }
    expect(refusalCount).toBeGreaterThan(2000);
  },
);

test('malformed and oversized JSON bodies are refused on every route that takes one', async ({
  server,
  district,
}) => {
  const { clients, examples } = await createRouteExamples(server, district);
  for (const example of examples.filter(({ body }) => body && !body.file)) {
    const client = clients[example.permittedCallers[0]];
    expect(await sendExample(client, { ...example, body: '{"name": ' })).toMatchObject(
      matchError(400, 'VALIDATION_FAILED'),
    );
    expect(
      await sendExample(client, { ...example, body: { padding: 'x'.repeat(1024 * 1024) } }),
    ).toMatchObject(matchError(413, 'PAYLOAD_TOO_LARGE'));
  }
});

test('a body with the default Content-Type of curl is refused, naming the header', async ({ station }) => {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  expect(await station.device.request('POST', '/device/readings', { readings: [] }, headers)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('Content-Type must be application/json') },
  });
});

test('readings with extreme values and dates are stored or rejected one by one', async ({
  district,
  lead,
  station,
}) => {
  const readings = listInvalidValues('at', { format: 'date-time' }).flatMap((at) =>
    [...wrongTypes, ...extremeNumbers, 5000].map((value) => ({ at, flowM3s: value, levelM: value })),
  );
  const { acceptedCount, duplicateCount, rejectedReadings } = await station.device.post('/device/readings', {
    readings,
  });
  expect(acceptedCount + duplicateCount + rejectedReadings.length).toBe(readings.length);
  expect((await lead.request('GET', `${district.path}/usage?period=1970`)).status).toBe(200);
});
