import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIXTURE_RESIDENTS } from '../../../dev/seed/fixture-residents';
import { PATHS } from '../support/resident-paths';
import { INSTITUTIONS_BY_ADAPTER, startTestStack } from '../support/test-stack';

const RESIDENT_PATHS = [
  PATHS.numberLookup,
  PATHS.nameSearch,
  PATHS.resident,
  PATHS.occupants,
];
const RESTRICTED_FIELDS = ['dateOfBirth', 'photoUrl'];
const VISIBLE_FIELDS_BY_USERNAME = {
  director: RESTRICTED_FIELDS,
  assistant: ['photoUrl'],
  desk: [],
};

const stack = await startTestStack();
const { deniedToDesk } = FIXTURE_RESIDENTS;

/** Returns the restricted fields in the response for each of `RESIDENT_PATHS`. */
async function fetchRestrictedFields(client) {
  const responses = await Promise.all(
    RESIDENT_PATHS.map(path => client.get(path)),
  );
  return responses.map(({ body }) => {
    const json = JSON.stringify(body);
    assert.match(json, /"lastName":"Ortiz"/);
    return RESTRICTED_FIELDS.filter(field => json.includes(field));
  });
}

for (const { adapter, institutionId } of INSTITUTIONS_BY_ADAPTER) {
  for (const [username, fields] of Object.entries(VISIBLE_FIELDS_BY_USERNAME)) {
    test(`${adapter}: every route gives ${username} the restricted fields [${fields}]`, async () => {
      const client = await stack.signIn(username, institutionId);

      const fieldsByRoute = await fetchRestrictedFields(client);

      assert.deepEqual(
        fieldsByRoute,
        RESIDENT_PATHS.map(() => fields),
      );
    });
  }

  for (const [description, path] of [
    ['a photo', PATHS.photo],
    [
      "a denied resident's number",
      `/residents?studentNumber=${deniedToDesk.studentNumber}`,
    ],
    ["a denied resident's entryId", `/residents/${deniedToDesk.entryId}`],
  ]) {
    test(`${adapter}: gives desk 403 for ${description}`, async () => {
      const desk = await stack.signIn('desk', institutionId);

      const { status } = await desk.get(path);

      assert.equal(status, 403);
    });
  }

  for (const [description, path] of [
    ['a name search', '/residents?name=Noor+Haddad'],
    ['spelling suggestions', '/residents?name=Noor+Haddat'],
    ['their room', `/rooms/${deniedToDesk.bookings[0].room.id}/occupants`],
  ]) {
    test(`${adapter}: does not name a denied resident in ${description}`, async () => {
      const desk = await stack.signIn('desk', institutionId);

      const { status, body } = await desk.get(path);

      assert.equal(status, 200);
      assert.doesNotMatch(JSON.stringify(body), /Haddad/i);
    });
  }
}

test('starrez: withholds fields that the tenant returns regardless of rights', async () => {
  stack.configureStarRez({ unreadableField: 'returned' });
  const desk = await stack.signIn('desk', 'lakemont');

  const fieldsByRoute = await fetchRestrictedFields(desk);

  assert.deepEqual(fieldsByRoute.flat(), []);
});
