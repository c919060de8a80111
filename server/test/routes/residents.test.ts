import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nameSearchResultSchema, residentSchema } from '@foyer/core';
import {
  FIXTURE_RESIDENTS,
  UNASSIGNED_STUDENT_NUMBER,
} from '../../../dev/seed/fixture-residents';
import { PATHS } from '../support/resident-paths';
import { INSTITUTIONS_BY_ADAPTER, startTestStack } from '../support/test-stack';

const stack = await startTestStack();
const { noPhoto, sharedNumberFirst, williamWithoutPreferredName } =
  FIXTURE_RESIDENTS;
const photoUrl = stack.backendUrl + PATHS.photo;

for (const { adapter, institutionId } of INSTITUTIONS_BY_ADAPTER) {
  const getAsDirector = async path =>
    (await stack.signIn('director', institutionId)).get(path);

  test(`${adapter}: finds a resident by student number`, async () => {
    const { body } = await getAsDirector(PATHS.numberLookup);

    const [resident] = residentSchema.strict().array().length(1).parse(body);
    assert.equal(resident.lastName, 'Ortiz');
    assert.equal(resident.photoUrl, photoUrl);
  });

  test(`${adapter}: returns an empty array for an unknown number`, async () => {
    const { body } = await getAsDirector(
      `/residents?studentNumber=${UNASSIGNED_STUDENT_NUMBER}`,
    );

    assert.deepEqual(body, []);
  });

  test(`${adapter}: returns both residents who share a number`, async () => {
    const { body } = await getAsDirector(
      `/residents?studentNumber=${sharedNumberFirst.studentNumber}`,
    );

    assert.equal(body.length, 2);
  });

  test(`${adapter}: gives name matches a photoUrl`, async () => {
    const { body } = await getAsDirector(PATHS.nameSearch);

    const [match] = nameSearchResultSchema.parse(body).residents;
    assert.equal(match.photoUrl, photoUrl);
  });

  test(`${adapter}: returns a resident by entryId`, async () => {
    const { body } = await getAsDirector(PATHS.resident);

    assert.equal(body.lastName, 'Ortiz');
  });

  test(`${adapter}: gives 404 for an unknown entryId`, async () => {
    const { status } = await getAsDirector('/residents/999999');

    assert.equal(status, 404);
  });

  test(`${adapter}: serves a photo as an image`, async () => {
    const { headers } = await getAsDirector(PATHS.photo);

    assert.equal(headers.get('content-type'), 'image/jpeg');
  });

  test(`${adapter}: serves a smaller photo for size=thumbnail`, async () => {
    const full = await getAsDirector(`${PATHS.photo}?size=full`);

    const thumbnail = await getAsDirector(`${PATHS.photo}?size=thumbnail`);

    assert.ok(thumbnail.body.length < full.body.length);
  });

  test(`${adapter}: gives 404 for a resident without a photo`, async () => {
    const { status } = await getAsDirector(`/photos/${noPhoto.entryId}`);

    assert.equal(status, 404);
  });
}

for (const [institutionId, nicknameSetEnabled, expectedIds] of [
  ['alder', true, [williamWithoutPreferredName.entryId]],
  ['northgate', false, []],
]) {
  test(`honors nicknameSetEnabled: ${nicknameSetEnabled}`, async () => {
    const director = await stack.signIn('director', institutionId);

    const { body } = await director.get(
      '/residents?name=Bill+Thackeray&variant=bill:william',
    );

    assert.deepEqual(
      body.residents.map(({ entryId }) => entryId),
      expectedIds,
    );
  });
}
